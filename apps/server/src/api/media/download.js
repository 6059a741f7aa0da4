import { Readable } from "node:stream";
import sql from "sql-template-tag";
import { getMediaFiles } from "#api/media/files";
import { createNotFoundError } from "#utils/errors";

/** The couple's items that may be served and that satisfy the SQL `condition`. */
export function listUnlockedMedia(db, viewer, condition = sql`true`) {
  return db.query(sql`
    SELECT key, kind, mime_type FROM media
    WHERE couple_id = ${viewer.couple?.id} AND state <> 'locked' AND ${condition}`);
}

function getFullSizeRole({ kind }) {
  return kind === "photo" ? "resized" : "upload";
}

/** Opens the file behind a signed URL, provided that the viewer is still in the item's couple. */
export async function openMediaFile(services, viewer, { key, isThumbnail }) {
  const [media] = await listUnlockedMedia(
    services.db,
    viewer,
    sql`key = ${key}`,
  );
  if (!media) throw createNotFoundError();
  const role = isThumbnail ? "thumbnail" : getFullSizeRole(media);
  const file = await getMediaFiles(services, viewer, key).open(role);
  return { ...file, mimeType: isThumbnail ? "image/jpeg" : media.mimeType };
}

/** The plain bytes of `media`, a row from `listUnlockedMedia`. The file opens on first read. */
export function createMediaStream(services, viewer, media) {
  async function* streamBytes() {
    const files = getMediaFiles(services, viewer, media.key);
    yield* (await files.open(getFullSizeRole(media))).streamBytes();
  }
  return Readable.from(streamBytes(), { objectMode: false });
}
