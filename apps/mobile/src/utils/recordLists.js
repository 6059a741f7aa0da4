// Idempotent operations on lists of `{ id }` records. Untouched records keep their identity.

export function appendIfAbsent(records, record) {
  return findById(records, record.id) ? records : [...records, record];
}

export function findById(records, id) {
  return records.find((record) => record.id === id);
}

export function updateById(records, id, changes) {
  return records.map((record) =>
    record.id === id ? { ...record, ...changes } : record,
  );
}

export function removeById(records, id) {
  return records.filter((record) => record.id !== id);
}

/** `getSortKey` returns a string that is unique among `records`. */
export function sortDescending(records, getSortKey) {
  return [...records].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? 1 : -1,
  );
}
