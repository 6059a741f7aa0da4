// A row's `fieldVersions` maps each edited field to `{ writtenAt, userId, authorId }`: when and by
// whom it was last sent, and who wrote its value.
import { isDeepStrictEqual } from "node:util";

// The user id breaks ties, so that the result never depends on arrival order.
function isAtLeastAsNew(version, storedVersion) {
  if (!storedVersion) return true;
  if (version.writtenAt !== storedVersion.writtenAt) {
    return version.writtenAt > storedVersion.writtenAt;
  }
  return version.userId >= storedVersion.userId;
}

/** The user who wrote the current value of `field` in `row`. */
export function getFieldAuthorId(row, field) {
  return row.fieldVersions[field]?.authorId ?? row.authorId;
}

function buildVersion({ writtenAt, user }) {
  return { writtenAt: writtenAt.getTime(), userId: user.id };
}

/** False when `field` in `row` has an edit that is later than the viewer's. */
export function isLatestEdit(row, field, viewer) {
  return isAtLeastAsNew(buildVersion(viewer), row.fieldVersions[field]);
}

/** Applies last-write-wins per field. `row` and `changes` hold unsealed values. */
export function mergeFieldChanges(row, changes, viewer) {
  const acceptedChanges = {};
  const fieldVersions = { ...row.fieldVersions };
  for (const [field, value] of Object.entries(changes)) {
    if (value === undefined || !isLatestEdit(row, field, viewer)) continue;
    // Authorship decides what an export holds and a deletion erases, so resending a value keeps it.
    const authorId = isDeepStrictEqual(value, row[field])
      ? getFieldAuthorId(row, field)
      : viewer.user.id;
    acceptedChanges[field] = value;
    fieldVersions[field] = { ...buildVersion(viewer), authorId };
  }
  return { acceptedChanges, fieldVersions };
}
