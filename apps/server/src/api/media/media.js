import { DAY_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { getExtension } from "#api/media/formats";
import { ApiError, createConflictError, createInputError } from "#utils/errors";

const URL_LIFETIME_MS = 7 * DAY_MS;
const KIND_LABELS = { photo: "photo", video: "video", audio: "voice note" };

/** A scalar subquery for `presentMedia`: the item that the SQL `keyExpression` names, or NULL. */
export function buildMediaQuery(keyExpression) {
  return sql`(
    SELECT json_build_object('key', stored.key, 'kind', stored.kind, 'mimeType', stored.mime_type,
      'width', stored.width, 'height', stored.height, 'durationSeconds', stored.duration_seconds,
      'thumbhash', stored.thumbhash)
    FROM media stored WHERE stored.key = ${keyExpression})`;
}

// Rounding up to a UTC midnight keeps a URL identical all day, so that caches can use it.
function getUrlExpiry(now) {
  return new Date(Math.ceil(now / DAY_MS) * DAY_MS + URL_LIFETIME_MS);
}

/** The result's URLs grant access, so call this only for an item that the viewer may see. */
export function presentMedia(viewer, media) {
  if (!media) return null;
  const expiresAt = getUrlExpiry(viewer.now);
  const signFileUrl = (fileName) =>
    viewer.signUrl(`/media/${media.key}/${fileName}`, expiresAt);
  return {
    mediaKey: media.key,
    kind: media.kind,
    // The iOS player needs the extension.
    url: signFileUrl(`full.${getExtension(media.mimeType)}`),
    thumbnailUrl: media.thumbhash ? signFileUrl("thumbnail.jpg") : null,
    thumbhash: viewer.sealer.unseal(media.thumbhash),
    width: media.width,
    height: media.height,
    durationSeconds: media.durationSeconds,
  };
}

/** Returns the viewer's own upload `key`, locked against the sweep until `tx` ends. */
export async function lockOwnMedia(tx, viewer, key, { kinds, field }) {
  const media = await tx.queryRow(sql`
    SELECT * FROM media
    WHERE key = ${key} AND couple_id = ${viewer.couple.id} AND author_id = ${viewer.user.id}
    FOR NO KEY UPDATE`);
  if (!media) {
    const message = "That upload isn’t here any more. Please add it again.";
    throw new ApiError(404, "not_found", message, field);
  }
  if (!kinds.includes(media.kind)) {
    const labels = kinds.map((kind) => KIND_LABELS[kind]).join(" or ");
    throw createInputError(`Only a ${labels} can go here.`, field);
  }
  return media;
}

/** Claims an upload for one record. With `locked`, nobody can fetch it before `unlockMedia`. */
export async function attachMedia(
  tx,
  viewer,
  key,
  { kinds, field = "mediaKey", locked = false },
) {
  const media = await lockOwnMedia(tx, viewer, key, { kinds, field });
  if (media.state !== "uploaded") {
    const message = "That upload is already used somewhere else.";
    throw createConflictError("media_in_use", message, field);
  }
  await tx.query(
    sql`UPDATE media SET state = ${locked ? "locked" : "attached"} WHERE key = ${key}`,
  );
}

export async function unlockMedia(tx, key) {
  await tx.query(sql`UPDATE media SET state = 'attached' WHERE key = ${key}`);
}
