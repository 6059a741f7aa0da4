import { exceedsMaxDuration, MEDIA_LIMITS } from "@twomorrow/rules";
import { createId } from "#utils/createId";

/**
 * @typedef {"photo" | "video" | "audio"} Kind
 * @typedef {{uri: string, kind: Kind, durationSeconds?: number, byteCount?: number}} Asset
 *   A temporary file from the picker, the library or the recorder.
 * @typedef {{name: string, kind: Kind, mimeType: string, width?: number, height?: number,
 *   durationSeconds?: number, poster?: LocalFile}} LocalFile
 *   A durable file, for a draft or the outbox. Its name starts with its owner's user id.
 */

const MIME_TYPES = {
  jpg: "image/jpeg",
  m4a: "audio/mp4",
  mov: "video/quicktime",
  mp4: "video/mp4",
};

/** Returns the message of the limit that `asset` exceeds. Photos always fit once compressed. */
export function findLimitMessage({ kind, durationSeconds, byteCount }) {
  if (kind === "photo") return undefined;
  const limits = MEDIA_LIMITS[kind];
  if (exceedsMaxDuration(kind, durationSeconds)) return limits.durationMessage;
  return byteCount > limits.maxBytes ? limits.sizeMessage : undefined;
}

/** @returns {Promise<LocalFile>} */
export function createLocalFile({ files, images }, userId, asset) {
  const { uri, kind, durationSeconds } = asset;

  async function storeFile(sourceUri, extension, properties) {
    const name = `${userId}.${createId()}.${extension}`;
    await files.store(sourceUri, name);
    return { name, mimeType: MIME_TYPES[extension], ...properties };
  }

  function storeImage({ uri: imageUri, width, height }) {
    return storeFile(imageUri, "jpg", { kind: "photo", width, height });
  }

  async function storeVideo() {
    // A video is still worth keeping when no frame can be captured.
    const frame = await images.capturePoster(uri).catch(() => undefined);
    const extension = /\.mov\b/i.test(uri) ? "mov" : "mp4";
    const video = await storeFile(uri, extension, { kind, durationSeconds });
    if (!frame) return video;
    const poster = await storeImage(frame);
    return { ...video, poster, width: poster.width, height: poster.height };
  }

  if (kind === "photo") return images.compressPhoto(uri).then(storeImage);
  if (kind === "video") return storeVideo();
  return storeFile(uri, "m4a", { kind, durationSeconds });
}
