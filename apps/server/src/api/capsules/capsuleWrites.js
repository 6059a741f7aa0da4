import {
  CAPSULE_MEDIA_KINDS,
  getEarliestOpenDate,
  OPEN_DATE_MESSAGE,
} from "@twomorrow/rules";
import sql from "sql-template-tag";
import {
  getCapsuleState,
  getViewerRole,
  isOpened,
} from "#api/capsules/capsuleLock";
import { getCapsule } from "#api/capsules/capsules";
import { attachMedia, unlockMedia } from "#api/media/media";
import { createConflictError, createInputError } from "#utils/errors";
import { publishToCouple, publishToUsers } from "#utils/events";
import { isValidInWritingZones } from "#utils/formerZones";
import {
  deleteRecord,
  findRecord,
  getRecord,
  insertRecord,
} from "#utils/records";
import { getLocalDate } from "#utils/timeZones";

const RESOURCES = ["capsules"];

/** A capsule sealed offline is judged by the date on which it was written. */
async function assertFutureOpenDate(tx, viewer, openOn) {
  const isFuture = await isValidInWritingZones(
    tx,
    viewer,
    ({ writtenAt, user }) =>
      openOn >= getEarliestOpenDate(getLocalDate(writtenAt, user.tz)),
  );
  if (!isFuture) throw createInputError(OPEN_DATE_MESSAGE, "openOn");
}

export async function createCapsule(tx, viewer, input) {
  const { id, type, mediaKey } = input;
  const isRepeat = await findRecord(tx, viewer, "capsules", id);
  if (isRepeat) return getCapsule(tx, viewer, id);

  await assertFutureOpenDate(tx, viewer, input.openOn);
  if (mediaKey) {
    const kinds = [CAPSULE_MEDIA_KINDS[type]];
    await attachMedia(tx, viewer, mediaKey, { kinds, locked: true });
  }
  const row = await insertRecord(tx, viewer, "capsules", input);
  await publishToCouple(tx, viewer, { id: row.id, resources: RESOURCES });
  return getCapsule(tx, viewer, row.id);
}

export async function tapCapsule(tx, viewer, id) {
  const row = await getRecord(tx, viewer, "capsules", id);
  if (getCapsuleState(viewer, row) === "sealed") {
    throw createConflictError(
      "capsule_sealed",
      "This capsule stays sealed until its day has come for you both.",
    );
  }
  const role = getViewerRole(viewer, row);
  if (!row.tappedBy.includes(role)) {
    const tappedRow = await tx.queryRow(sql`
      UPDATE capsules SET tapped_by = array_append(tapped_by, ${role}) WHERE id = ${id}
      RETURNING tapped_by`);
    if (isOpened(tappedRow) && row.mediaKey)
      await unlockMedia(tx, row.mediaKey);
    await publishToCouple(tx, viewer, {
      type: "capsule_tapped",
      id,
      resources: RESOURCES,
    });
  }
  return getCapsule(tx, viewer, id);
}

export async function markCapsuleSeen(tx, viewer, id) {
  const row = await getRecord(tx, viewer, "capsules", id);
  if (!isOpened(row)) {
    throw createConflictError("capsule_sealed", "This capsule isn’t open yet.");
  }
  const role = getViewerRole(viewer, row);
  if (row.seenBy.includes(role)) return;
  await tx.query(
    sql`UPDATE capsules SET seen_by = array_append(seen_by, ${role}) WHERE id = ${id}`,
  );
  await publishToUsers(tx, [viewer.user.id], { id, resources: RESOURCES });
}

export async function deleteCapsule(tx, viewer, id) {
  const row = await getRecord(tx, viewer, "capsules", id);
  if (getViewerRole(viewer, row) !== "author") {
    throw createConflictError(
      "not_author",
      "Only the person who sealed a capsule can delete it.",
    );
  }
  if (getCapsuleState(viewer, row) !== "sealed") {
    throw createConflictError(
      "capsule_ready",
      "This capsule’s day has come, so it can’t be deleted any more.",
    );
  }
  await deleteRecord(tx, viewer, "capsules", id);
  await publishToCouple(tx, viewer, { id, resources: RESOURCES });
}
