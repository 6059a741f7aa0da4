import sql from "sql-template-tag";
import { attachMedia } from "#api/media/media";
import { getPhotoDay } from "#api/photos/photoDays";
import { computeCoupleDay, getCoupleDay } from "#utils/coupleDay";
import {
  createConflictError,
  createInputError,
  createNotFoundError,
} from "#utils/errors";
import { publishToCouple } from "#utils/events";
import { isValidInWritingZones } from "#utils/formerZones";

const RESOURCES = ["today", "photos"];

function buildOwnPostCondition({ couple, user }, date) {
  return sql`couple_id = ${couple.id} AND date = ${date} AND user_id = ${user.id}`;
}

function findOwnPost(tx, viewer, date) {
  return tx.queryRow(
    sql`SELECT media_key, posted_at FROM daily_photos WHERE ${buildOwnPostCondition(viewer, date)}`,
  );
}

/** Judged at `writtenAt`, so that a change queued offline keeps its day. */
function isWrittenDuringDay(tx, viewer, date) {
  return isValidInWritingZones(
    tx,
    viewer,
    ({ writtenAt, user, partner }) =>
      computeCoupleDay(writtenAt, [user.tz, partner.tz]) <= date,
  );
}

function assertCoupleDate(viewer, date) {
  if (date > getCoupleDay(viewer)) {
    throw createInputError("That day hasn’t started yet.");
  }
  if (date < viewer.couple.pairedOn) {
    throw createInputError("That day is from before you paired.");
  }
}

export async function postPhoto(tx, viewer, { date, mediaKey }) {
  assertCoupleDate(viewer, date);
  const post = await findOwnPost(tx, viewer, date);
  const isObsolete =
    post?.mediaKey === mediaKey || post?.postedAt > viewer.writtenAt;
  if (isObsolete) return getPhotoDay(tx, viewer, date);
  if (post && !(await isWrittenDuringDay(tx, viewer, date))) {
    throw createConflictError(
      "photo_final",
      "That day is over, so its photo can’t be replaced.",
    );
  }

  await attachMedia(tx, viewer, mediaKey, { kinds: ["photo"] });
  await tx.query(sql`
    INSERT INTO daily_photos (couple_id, date, user_id, media_key, posted_at)
    VALUES (${viewer.couple.id}, ${date}, ${viewer.user.id}, ${mediaKey}, ${viewer.writtenAt})
    ON CONFLICT (couple_id, date, user_id) DO UPDATE
    SET media_key = excluded.media_key, posted_at = excluded.posted_at`);
  await publishToCouple(tx, viewer, {
    type: "photo_posted",
    id: date,
    resources: RESOURCES,
  });
  return getPhotoDay(tx, viewer, date);
}

export async function removePhoto(tx, viewer, date) {
  const post = await findOwnPost(tx, viewer, date);
  // A removal queued before the photo was posted meant an earlier photo.
  if (!post?.mediaKey || post.postedAt > viewer.writtenAt) {
    throw createNotFoundError();
  }
  const isOwnPost = buildOwnPostCondition(viewer, date);
  await tx.query(
    (await isWrittenDuringDay(tx, viewer, date))
      ? sql`DELETE FROM daily_photos WHERE ${isOwnPost}`
      : sql`UPDATE daily_photos SET media_key = NULL WHERE ${isOwnPost}`,
  );
  await publishToCouple(tx, viewer, { id: date, resources: RESOURCES });
  return getPhotoDay(tx, viewer, date);
}
