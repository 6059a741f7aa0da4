// The editor's unsaved changes to media and expenses. They are differences, not copies, so that
// saving keeps whatever the partner added in the meantime.
import {
  buildAddAttachmentWrite,
  buildExpenseWrite,
  buildRemoveAttachmentWrite,
  buildUpdateWrite,
  buildVoiceWrite,
} from "#utils/memories/writes";

export const NO_EDITS = {
  addedAttachments: [],
  removedAttachmentIds: [],
  // `attachmentOrder` and `coverId`, once changed.
  layout: {},
  // `{ file }` once changed.
  voice: null,
  // `{ original, expense }` by expense id.
  expenses: {},
};

export function setLayout(edits, changes) {
  return { ...edits, layout: { ...edits.layout, ...changes } };
}

/** Also fixes the order, so that tiles keep their positions whichever upload finishes first. */
export function addAttachments(edits, currentIds, attachments) {
  const attachmentOrder = new Set([
    ...(edits.layout.attachmentOrder ?? []),
    ...currentIds,
    ...attachments.map(({ id }) => id),
  ]);
  return {
    ...setLayout(edits, { attachmentOrder: [...attachmentOrder] }),
    addedAttachments: [...edits.addedAttachments, ...attachments],
  };
}

export function removeAttachment(edits, id) {
  const { addedAttachments, removedAttachmentIds, layout } = edits;
  if (!addedAttachments.some((added) => added.id === id)) {
    return { ...edits, removedAttachmentIds: [...removedAttachmentIds, id] };
  }
  const attachmentOrder = layout.attachmentOrder.filter(
    (otherId) => otherId !== id,
  );
  return {
    ...setLayout(edits, { attachmentOrder }),
    addedAttachments: addedAttachments.filter((added) => added.id !== id),
  };
}

export function moveAttachment(edits, currentIds, id, toIndex) {
  const attachmentOrder = currentIds.filter((otherId) => otherId !== id);
  attachmentOrder.splice(toIndex, 0, id);
  return setLayout(edits, { attachmentOrder });
}

/** Merges `change`, as `buildExpenseWrite` takes it, with an earlier change of the same expense. */
export function changeExpense(edits, change) {
  const { id } = change.expense ?? change.original;
  const { original } = edits.expenses[id] ?? change;
  const expenses = { ...edits.expenses, [id]: { ...change, original } };
  return { ...edits, expenses };
}

export function listEditFiles({ addedAttachments, voice }) {
  return [...addedAttachments, voice].map((item) => item?.file).filter(Boolean);
}

/** True for a queued `write` whose attachment or voice note `edits` remove or replace. */
export function isObsoleteWrite({ recordKey, meta }, edits) {
  return meta.action === "setVoice"
    ? edits.voice !== null
    : edits.removedAttachmentIds.includes(recordKey);
}

/** Removals come before additions, so that replacing a photo works at the limit. */
export function buildEditWrites(memory, edits) {
  const hasLayout = Object.keys(edits.layout).length > 0;
  return [
    hasLayout && buildUpdateWrite(memory, edits.layout),
    ...Object.values(edits.expenses)
      .filter(({ original, expense }) => original || expense)
      .map((change) => buildExpenseWrite(memory, change)),
    ...edits.removedAttachmentIds.map((id) =>
      buildRemoveAttachmentWrite(memory, id),
    ),
    edits.voice && buildVoiceWrite(memory, edits.voice.file),
    ...edits.addedAttachments.map((added) =>
      buildAddAttachmentWrite(memory, added),
    ),
  ].filter(Boolean);
}
