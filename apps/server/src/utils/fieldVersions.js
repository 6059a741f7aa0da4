// The user id breaks ties, so that the result never depends on arrival order.
function isAtLeastAsNew(version, storedVersion) {
  if (!storedVersion) return true;
  if (version.writtenAt !== storedVersion.writtenAt) {
    return version.writtenAt > storedVersion.writtenAt;
  }
  return version.userId >= storedVersion.userId;
}

/**
 * Applies last-write-wins per field. `storedVersions` maps a field name to
 * `{ writtenAt, userId }`; a field that was never edited has no entry.
 */
export function mergeFieldChanges(storedVersions, changes, viewer) {
  const version = {
    writtenAt: viewer.writtenAt.getTime(),
    userId: viewer.user.id,
  };
  const acceptedChanges = {};
  const fieldVersions = { ...storedVersions };
  for (const [field, value] of Object.entries(changes)) {
    if (value !== undefined && isAtLeastAsNew(version, storedVersions[field])) {
      acceptedChanges[field] = value;
      fieldVersions[field] = version;
    }
  }
  return { acceptedChanges, fieldVersions };
}

/** The user who wrote the current value of `field` in `row`. */
export function getFieldAuthorId(row, field) {
  return row.fieldVersions[field]?.userId ?? row.authorId;
}
