/** Overlays one pending POST, PATCH or DELETE, whose `recordKey` is a record's id. Idempotent. */
export function applyRecordWrite(records, write) {
  const { method, recordKey, body, meta, writtenAt } = write;
  const isTarget = (record) => record.id === recordKey;
  if (method === "DELETE") return records.filter((record) => !isTarget(record));
  if (method === "PATCH") {
    return records.map((record) =>
      isTarget(record) ? { ...record, ...body } : record,
    );
  }
  if (records.some(isTarget)) return records;
  return [{ createdAt: writtenAt, ...meta, ...body }, ...records];
}
