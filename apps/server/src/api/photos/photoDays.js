import sql from "sql-template-tag";
import { buildMediaQuery, presentMedia } from "#api/media/media";

/** Aggregates one date's rows of daily_photos into the `posts` that the functions below take. */
const POSTS_AGGREGATE = sql`
  json_agg(json_build_object('userId', daily_photos.user_id,
    'media', ${buildMediaQuery(sql`daily_photos.media_key`)}))`;

/** A scalar subquery for the posts of `date`; NULL when there are none. */
export function buildPostsQuery(coupleId, date) {
  return sql`(
    SELECT ${POSTS_AGGREGATE} FROM daily_photos
    WHERE daily_photos.couple_id = ${coupleId} AND daily_photos.date = ${date})`;
}

/** Returns `{ date, posts }` for each day that matches the SQL `condition`. */
export function queryPostsByDate(db, viewer, condition) {
  return db.query(sql`
    SELECT date, ${POSTS_AGGREGATE} AS posts FROM daily_photos
    WHERE couple_id = ${viewer.couple.id} AND ${condition}
    GROUP BY date ORDER BY date`);
}

/** The photo lock: until the viewer has posted, the partner's photo is only its thumbhash. */
export function applyPhotoLock(viewer, posts) {
  const myPost = posts?.find((post) => post.userId === viewer.user.id);
  const partnerMedia = posts?.find((post) => post !== myPost)?.media;
  return myPost
    ? { myMedia: myPost.media, partnerMedia }
    : { lockedThumbhash: partnerMedia?.thumbhash };
}

export function presentPhotoDay(viewer, { date, posts }) {
  const { myMedia, partnerMedia, lockedThumbhash } = applyPhotoLock(
    viewer,
    posts,
  );
  return {
    date,
    posted: myMedia !== undefined,
    mine: presentMedia(viewer, myMedia),
    partner: lockedThumbhash
      ? { locked: true, thumbhash: viewer.sealer.unseal(lockedThumbhash) }
      : presentMedia(viewer, partnerMedia),
  };
}

export async function getPhotoDay(db, viewer, date) {
  const { posts } = await db.queryRow(
    sql`SELECT ${buildPostsQuery(viewer.couple.id, date)} AS posts`,
  );
  return presentPhotoDay(viewer, { date, posts });
}

/** The days of the YYYY-MM `month` on which somebody posted. */
export async function listPhotoDays(db, viewer, month) {
  const firstDate = sql`${`${month}-01`}::date`;
  const rows = await queryPostsByDate(
    db,
    viewer,
    sql`date >= ${firstDate} AND date < (${firstDate} + interval '1 month')::date`,
  );
  return rows.map((row) => presentPhotoDay(viewer, row));
}
