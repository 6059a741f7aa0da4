import { randomUUID } from "node:crypto";
import { DAY_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { getMediaFiles, removeMediaFiles } from "#api/media/files";
import { renderPhoto, renderThumbnail, runImageJob } from "#api/media/images";
import { presentMedia } from "#api/media/media";
import { inspectRecording } from "#api/media/recordings";
import { lockCouple } from "#utils/coupleWrites";

const ABANDONED_UPLOAD_TIMEOUT_MS = DAY_MS;

// A waiting photo stays sealed in the store, so memory does not grow with the queue.
function processPhoto(files) {
  return runImageJob(async () => {
    const upload = await files.open("upload");
    const { bytes, width, height } = await renderPhoto(
      await upload.readBytes(),
    );
    const { bytes: thumbnailBytes, thumbhash } = await renderThumbnail(bytes);
    await files.write("resized", [bytes]);
    await files.write("thumbnail", [thumbnailBytes]);
    await files.remove("upload");
    return { kind: "photo", mimeType: "image/jpeg", width, height, thumbhash };
  });
}

/** Returns the new row, or the row of an earlier upload with the same `idempotencyKey`. */
async function insertMedia(tx, viewer, { key, idempotencyKey, ...media }) {
  const { couple, user, sealer, now } = await lockCouple(tx, viewer);
  const earlierRow = await tx.queryRow(sql`
    SELECT * FROM media
    WHERE couple_id = ${couple.id} AND author_id = ${user.id} AND idempotency_key = ${idempotencyKey}`);
  if (earlierRow) return earlierRow;

  const removal = await tx.queryRow(
    sql`DELETE FROM media_file_removals WHERE key = ${key} RETURNING key`,
  );
  if (!removal) throw new Error(`The files of upload ${key} were removed.`);
  return tx.queryRow(sql`
    INSERT INTO media (key, couple_id, author_id, idempotency_key, kind, mime_type, width, height,
      duration_seconds, thumbhash, created_at)
    VALUES (${key}, ${couple.id}, ${user.id}, ${idempotencyKey}, ${media.kind}, ${media.mimeType},
      ${media.width}, ${media.height}, ${media.durationSeconds}, ${sealer.seal(media.thumbhash)}, ${now})
    RETURNING *`);
}

/** Seals `source` into the store and registers it. Any failure leaves no row and no file. */
export async function storeUpload(
  services,
  viewer,
  { kind, source, idempotencyKey },
) {
  const { db } = services;
  const key = randomUUID();
  const files = getMediaFiles(services, viewer, key);
  // Queued before the first byte, so that the cleanup job finds the files if this process dies.
  const dueAt = new Date(viewer.now.getTime() + ABANDONED_UPLOAD_TIMEOUT_MS);
  await db.query(
    sql`INSERT INTO media_file_removals (key, due_at) VALUES (${key}, ${dueAt})`,
  );

  let row;
  try {
    await files.write("upload", source);
    const properties = await (kind === "photo"
      ? processPhoto(files)
      : inspectRecording(await files.open("upload")));
    await db.runTransaction(async (tx) => {
      row = await insertMedia(tx, viewer, {
        ...properties,
        key,
        idempotencyKey,
      });
    });
  } finally {
    // `row` is set before COMMIT: if its outcome is unknown, the removal queue decides.
    if (row?.key !== key) await removeMediaFiles(services, key);
  }
  return row.state === "locked"
    ? { mediaKey: row.key }
    : presentMedia(viewer, row);
}
