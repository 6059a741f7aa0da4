import sql from "sql-template-tag";
import { getMediaFiles } from "#api/media/files";
import { sniffKind } from "#api/media/formats";
import { renderThumbnail, runImageJob } from "#api/media/images";
import { lockOwnMedia } from "#api/media/media";
import { createInputError } from "#utils/errors";

export async function renderPoster(bytes) {
  if ((await sniffKind(bytes)) !== "photo") {
    throw createInputError("A video’s cover must be a photo.");
  }
  return runImageJob(() => renderThumbnail(bytes));
}

/** The server decodes no video, so the uploader supplies a frame. The first one stays. */
export async function savePoster(
  services,
  tx,
  viewer,
  { key, bytes, thumbhash },
) {
  const media = await lockOwnMedia(tx, viewer, key, { kinds: ["video"] });
  if (media.thumbhash) return;
  await getMediaFiles(services, viewer, key).write("thumbnail", [bytes]);
  await tx.query(
    sql`UPDATE media SET thumbhash = ${viewer.sealer.seal(thumbhash)} WHERE key = ${key}`,
  );
}
