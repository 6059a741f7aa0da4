import {
  DAY_MS,
  MEMORY_RETENTION_DAY_COUNT,
  sortAttachments,
} from "@twomorrow/rules";
import {
  appendIfAbsent,
  removeById,
  sortDescending,
  updateById,
} from "#utils/recordLists";

export const EMPTY_MEMORY = {
  title: "",
  text: "",
  placeName: null,
  lat: null,
  lng: null,
  tripId: null,
  coverId: null,
  attachmentOrder: [],
  attachments: [],
  voice: null,
  expenses: [],
  settled: false,
  replacedTexts: [],
  deletesAt: null,
};

function getDeletesAt(deletedAt) {
  const retentionMs = MEMORY_RETENTION_DAY_COUNT * DAY_MS;
  return new Date(Date.parse(deletedAt) + retentionMs).toISOString();
}

// Each returns the changed fields, and is idempotent: the cache may already reflect the write.
const REDUCERS = {
  create: () => ({}),
  update: (_memory, { body: { baseText, ...fields } }) => fields,
  delete: (_memory, { writtenAt }) => ({ deletesAt: getDeletesAt(writtenAt) }),
  restore: () => ({ deletesAt: null }),
  setVoice: (_memory, { file }) => ({ voice: file }),
  discardText: ({ replacedTexts }, { meta }) => ({
    replacedTexts: removeById(replacedTexts, meta.id),
  }),
  addAttachment: ({ attachments }, { body: { id }, file }) => ({
    attachments: appendIfAbsent(attachments, {
      id,
      kind: file.kind,
      media: file,
    }),
  }),
  removeAttachment: ({ attachments }, { meta }) => ({
    attachments: removeById(attachments, meta.id),
  }),
  addExpense: ({ expenses }, { body }) => ({
    expenses: appendIfAbsent(expenses, body),
  }),
  updateExpense: ({ expenses }, { meta, body }) => ({
    expenses: updateById(expenses, meta.id, body),
  }),
  removeExpense: ({ expenses }, { meta }) => ({
    expenses: removeById(expenses, meta.id),
  }),
};

export function applyMemoryWrite(memory, write) {
  const changed = { ...memory, ...REDUCERS[write.meta.action](memory, write) };
  return {
    ...changed,
    attachments: sortAttachments(changed.attachments, changed.attachmentOrder),
    // The server will refuse any change to settled expenses.
    expenses: memory.settled ? memory.expenses : changed.expenses,
  };
}

function getCarriedMemory({ isCreate, body, writtenAt, meta }) {
  return isCreate
    ? { ...EMPTY_MEMORY, createdAt: writtenAt, ...body }
    : meta.memory;
}

function applyWriteToList(memories, write) {
  const carriedMemory = getCarriedMemory(write);
  const candidates = carriedMemory
    ? appendIfAbsent(memories, carriedMemory)
    : memories;
  return candidates.map((memory) =>
    memory.id === write.meta.memoryId
      ? applyMemoryWrite(memory, write)
      : memory,
  );
}

function getSortKey({ date, createdAt, id }) {
  return date + createdAt + id;
}

/** Returns `memories` with `writes` applied, in the server's order. Untouched memories keep their identity. */
export function overlayMemories(memories, writes) {
  return sortDescending(writes.reduce(applyWriteToList, memories), getSortKey);
}

/** Mirrors the `view` and `tripId` filters of GET /memories. */
export function matchesFilters(memory, { view, tripId }) {
  const isUnsettled = !memory.settled && memory.expenses.length > 0;
  return (
    Boolean(memory.deletesAt) === (view === "deleted") &&
    (view !== "unsettled" || isUnsettled) &&
    (!tripId || memory.tripId === tripId)
  );
}
