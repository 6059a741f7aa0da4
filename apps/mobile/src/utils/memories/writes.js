// Builds the outbox writes of a memory. `meta.action` selects the reducer in overlay.js.
import { formatMoney } from "@twomorrow/rules";

export const MEMORY_WRITE_KIND = "memory";

function buildWrite(memory, action, { path = "", meta, ...write }) {
  return {
    kind: MEMORY_WRITE_KIND,
    label: `Change to “${memory.title}”`,
    resources: ["memories"],
    recordKey: memory.id,
    url: `/memories/${memory.id}${path}`,
    meta: { memoryId: memory.id, action, ...meta },
    ...write,
  };
}

function buildFieldsWrite(memory, action, { body, ...write }) {
  return buildWrite(memory, action, {
    label: "Memory",
    text: [memory.title, body.text].filter(Boolean).join("\n"),
    linksTo: body.tripId,
    body,
    ...write,
  });
}

export function buildCreateWrite(memory, fields) {
  return buildFieldsWrite(memory, "create", {
    method: "POST",
    url: "/memories",
    isCreate: true,
    body: { id: memory.id, ...fields },
  });
}

export function buildUpdateWrite(memory, changes) {
  return buildFieldsWrite(memory, "update", { method: "PATCH", body: changes });
}

// Both carry the memory, because they move it into a list that has not loaded it.
export function buildDeleteWrite(memory) {
  return buildWrite(memory, "delete", {
    label: `Deleting “${memory.title}”`,
    method: "DELETE",
    meta: { memory },
  });
}

export function buildRestoreWrite(memory) {
  return buildWrite(memory, "restore", {
    label: `Restoring “${memory.title}”`,
    method: "POST",
    path: "/restore",
    meta: { memory },
  });
}

export function buildDiscardTextWrite(memory, id) {
  return buildWrite(memory, "discardText", {
    method: "DELETE",
    path: `/replaced-texts/${id}`,
    meta: { id },
  });
}

/** An upload has its own `recordKey`, so that it never delays the memory's other writes. */
export function buildAddAttachmentWrite(memory, { id, file }) {
  return buildWrite(memory, "addAttachment", {
    label: `${file.kind === "video" ? "Video" : "Photo"} for “${memory.title}”`,
    recordKey: id,
    waitsFor: memory.id,
    method: "POST",
    path: "/attachments",
    body: { id },
    file,
  });
}

export function buildRemoveAttachmentWrite(memory, id) {
  return buildWrite(memory, "removeAttachment", {
    method: "DELETE",
    path: `/attachments/${id}`,
    meta: { id },
  });
}

/** A null `file` removes the voice note. */
export function buildVoiceWrite(memory, file) {
  return buildWrite(memory, "setVoice", {
    label: `Voice note for “${memory.title}”`,
    recordKey: `${memory.id}:voice`,
    waitsFor: memory.id,
    method: "PATCH",
    body: { voiceKey: null },
    file,
    fileField: "voiceKey",
  });
}

function describeExpense({ name, amountCents, currency }) {
  return {
    label: "Expense",
    text: `${name}, ${formatMoney(amountCents, currency)}`,
  };
}

/** The fields of `expense` that differ from `original`. Amount and currency change together. */
function diffExpense(original, { name, payerId, amountCents, currency }) {
  const hasNewAmount =
    amountCents !== original.amountCents || currency !== original.currency;
  return {
    ...(name !== original.name && { name }),
    ...(payerId !== original.payerId && { payerId }),
    ...(hasNewAmount && { amountCents, currency }),
  };
}

/** A null `original` adds `expense`; a null `expense` removes `original`. */
export function buildExpenseWrite(memory, { original, expense }) {
  const description = describeExpense(expense ?? original);
  if (!original) {
    return buildWrite(memory, "addExpense", {
      ...description,
      method: "POST",
      path: "/expenses",
      body: expense,
    });
  }
  const { id } = original;
  const write = { ...description, url: `/expenses/${id}`, meta: { id } };
  return expense
    ? buildWrite(memory, "updateExpense", {
        ...write,
        method: "PATCH",
        body: diffExpense(original, expense),
      })
    : buildWrite(memory, "removeExpense", { ...write, method: "DELETE" });
}
