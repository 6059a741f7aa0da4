import { findById, removeById, updateById } from "#utils/recordLists";

/** Overlays one pending POST, PATCH or DELETE, whose `recordKey` is a record's id. Idempotent. */
export function applyRecordWrite(records, write) {
  const { method, recordKey, body, meta, writtenAt } = write;
  if (method === "DELETE") return removeById(records, recordKey);
  if (method === "PATCH") return updateById(records, recordKey, body);
  if (findById(records, recordKey)) return records;
  return [{ createdAt: writtenAt, ...meta, ...body }, ...records];
}
