import {
  ATTACHMENT_LIMIT_MESSAGE,
  MAX_ATTACHMENT_COUNT,
} from "@twomorrow/rules";
import { useState } from "react";
import { useMediaPicker } from "#hooks/useMediaPicker";
import { useReleaseFile } from "#hooks/useReleaseFile";
import { createId } from "#utils/createId";
import {
  addAttachments,
  moveAttachment,
  removeAttachment,
  setLayout,
} from "#utils/memories/edits";

const OVER_LIMIT_MESSAGE = `${ATTACHMENT_LIMIT_MESSAGE} The rest weren’t added.`;

/** Picks, orders and removes the attachments of a `useMemoryEditor` draft. */
export function useAttachmentEditor({ preview, edits, setEdits }) {
  const releaseFile = useReleaseFile();
  const { pickMedia, progress } = useMediaPicker();
  const [messages, setMessages] = useState([]);
  const currentIds = preview.attachments.map(({ id }) => id);
  const remainingCount = MAX_ATTACHMENT_COUNT - currentIds.length;

  function addSelection({ files, isOverLimit, errors }) {
    setMessages(isOverLimit ? [OVER_LIMIT_MESSAGE, ...errors] : errors);
    if (files.length === 0) return;
    const attachments = files.map((file) => ({ id: createId(), file }));
    setEdits((current) => addAttachments(current, currentIds, attachments));
  }

  async function removeById(id) {
    const added = edits.addedAttachments.find((other) => other.id === id);
    setMessages([]);
    await setEdits((current) => removeAttachment(current, id));
    if (added) await releaseFile(added.file);
  }

  return {
    remainingCount,
    progress,
    messages,
    addSelection,
    pickAttachments: () =>
      pickMedia({ limit: remainingCount }).then(addSelection),
    removeAttachment: removeById,
    moveAttachment: (id, toIndex) =>
      setEdits((current) => moveAttachment(current, currentIds, id, toIndex)),
    setCover: (coverId) =>
      setEdits((current) => setLayout(current, { coverId })),
  };
}
