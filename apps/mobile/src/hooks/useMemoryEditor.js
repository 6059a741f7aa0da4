import { yupResolver } from "@hookform/resolvers/yup";
import { memoryFormSchema } from "@twomorrow/rules";
import { useEffect } from "react";
import { useDraft } from "#hooks/useDraft";
import { useDraftForm } from "#hooks/useDraftForm";
import { useMemoryWrites } from "#hooks/useMemory";
import { useOutbox } from "#hooks/useOutbox";
import { useReleaseFile } from "#hooks/useReleaseFile";
import {
  buildEditWrites,
  changeExpense,
  isObsoleteWrite,
  listEditFiles,
  NO_EDITS,
} from "#utils/memories/edits";
import { applyMemoryWrite } from "#utils/memories/overlay";
import { buildCreateWrite, buildUpdateWrite } from "#utils/memories/writes";
import { pickChangedValues } from "#utils/pickChangedValues";
import { setFormError } from "#utils/setFormError";

/** A new memory has one draft in the diary and one in each trip. */
export function getMemoryDraftKeys({ id, tripId }, { isNew }) {
  const scope = isNew ? `new:${tripId ?? "diary"}` : id;
  return {
    fields: `memory:${scope}:fields`,
    edits: `memory:${scope}:edits`,
    origin: `memory:${scope}:origin`,
    expense: `memory:${scope}:expense`,
  };
}

function buildFormValues({ title, date, text, tripId, placeName, lat, lng }) {
  const place = placeName ? { placeName, lat, lng } : null;
  return { title, date, text, baseText: text, tripId, place };
}

function buildBody({ place, ...fields }) {
  return { ...fields, ...(place === null ? { placeName: null } : place) };
}

function buildFieldWrites(form, memory, { baseText, text, ...values }, isNew) {
  if (isNew) return [buildCreateWrite(memory, buildBody({ ...values, text }))];
  const changes = buildBody({
    ...pickChangedValues(form, values),
    ...(text !== baseText && { text, baseText }),
  });
  const hasChanges = Object.keys(changes).length > 0;
  return hasChanges ? [buildUpdateWrite(memory, changes)] : [];
}

/** The editor's draft of `memory`. `preview` is the memory as it will be once saved. */
export function useMemoryEditor(memory, { isNew, onSaved }) {
  const outbox = useOutbox();
  const releaseFile = useReleaseFile();
  const queuedWrites = useMemoryWrites(memory.id);
  const draftKeys = getMemoryDraftKeys(memory, { isNew });
  const [edits, setEdits, clearEdits] = useDraft(draftKeys.edits, NO_EDITS);
  const [origin, setOrigin, clearOrigin] = useDraft(draftKeys.origin, {});
  const form = useDraftForm(draftKeys.fields, {
    resolver: yupResolver(memoryFormSchema),
    defaultValues: { ...buildFormValues(memory), ...origin },
  });
  const { isDirty, dirtyFields } = form.formState;
  const editWrites = buildEditWrites(memory, edits);
  const hasChanges = isDirty || editWrites.length > 0;

  // Today's date and the stored text can both change before the draft is resumed.
  useEffect(() => {
    const { date, baseText } = form.getValues();
    if (isNew) setOrigin(hasChanges ? { date } : {});
    else if (dirtyFields.text) setOrigin({ baseText });
  }, [dirtyFields.text, form, hasChanges, isNew, setOrigin]);

  function clearDraft() {
    return Promise.all([form.clearDraft(), clearEdits(), clearOrigin()]);
  }

  async function saveValues(values) {
    const titledMemory = { ...memory, title: values.title };
    const writes = [
      ...buildFieldWrites(form, titledMemory, values, isNew),
      ...buildEditWrites(titledMemory, edits),
    ];
    const obsoleteWrites = queuedWrites.filter((write) =>
      isObsoleteWrite(write, edits),
    );
    try {
      await outbox.enqueueAll(writes);
    } catch (error) {
      return setFormError(form, error);
    }
    onSaved();
    await Promise.all([
      ...obsoleteWrites.map(({ id }) => outbox.discard(id)),
      clearDraft(),
    ]);
  }

  async function discardDraft() {
    await clearDraft();
    await Promise.all(listEditFiles(edits).map(releaseFile));
  }

  // Deleting a first recording is no change, so it cannot remove one that the partner adds.
  function setVoice(file) {
    const voice = file || memory.voice ? { file } : null;
    setEdits((current) => ({ ...current, voice }));
  }

  return {
    form,
    preview: editWrites.reduce(applyMemoryWrite, memory),
    hasChanges,
    edits,
    setEdits,
    setVoice,
    changeExpense: (change) =>
      setEdits((current) => changeExpense(current, change)),
    saveMemory: form.handleSubmit(saveValues),
    discardDraft,
  };
}
