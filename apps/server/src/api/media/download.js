import { Readable } from "node:stream";
import sql from "sql-template-tag";
import { getMediaFiles } from "#api/media/files";
import { getExtension } from "#api/media/formats";
import { createNotFoundError } from "#utils/errors";

function findUnlockedMedia(db, viewer, key) {
  return db.queryRow(sql`
    SELECT kind, mime_type FROM media
    WHERE key = ${key} AND couple_id = ${viewer.couple?.id} AND state <> 'locked'`);
}

function getFullSizeRole({ kind }) {
  return kind === "photo" ? "resized" : "upload";
}

/** Opens the file behind a signed URL, provided that the viewer is still in the item's couple. */
export async function openMediaFile(services, viewer, { key, isThumbnail }) {
  const media = await findUnlockedMedia(services.db, viewer, key);
  if (!media) throw createNotFoundError();
  const role = isThumbnail ? "thumbnail" : getFullSizeRole(media);
  const file = await getMediaFiles(services, viewer, key).open(role);
  return { ...file, mimeType: isThumbnail ? "image/jpeg" : media.mimeType };
}

/** Returns `{ extension, stream }`, or null for a deleted or locked item. The stream opens on first read. */
export async function openMediaStream(services, viewer, key) {
  const media = await findUnlockedMedia(services.db, viewer, key);
  if (!media) return null;

  async function* streamBytes() {
    const files = getMediaFiles(services, viewer, key);
    yield* (await files.open(getFullSizeRole(media))).streamBytes();
  }
  return {
    extension: getExtension(media.mimeType),
    stream: Readable.from(streamBytes(), { objectMode: false }),
  };
}
