import { fileTypeFromBuffer } from "file-type";
import { ApiError } from "#utils/errors";

// An allow-list: sharp would also render SVG, and it cannot decode HEIC.
const KINDS_BY_SNIFFED_EXTENSION = {
  jpg: "photo",
  png: "photo",
  apng: "photo",
  webp: "photo",
  gif: "photo",
  mp4: "video",
  m4v: "video",
  mov: "video",
  "3gp": "video",
  webm: "video",
  m4a: "audio",
  mp3: "audio",
  wav: "audio",
};

const EXTENSIONS_BY_MIME_TYPE = {
  "image/jpeg": "jpg",
  "video/mp4": "mp4",
  "video/quicktime": "mov",
  "video/webm": "webm",
  "audio/mp4": "m4a",
  "audio/webm": "webm",
  "audio/mpeg": "mp3",
  "audio/wav": "wav",
};

export function getExtension(mimeType) {
  return EXTENSIONS_BY_MIME_TYPE[mimeType];
}

export function createUnreadableError() {
  const message = "We couldn’t read that file. It may be damaged.";
  return new ApiError(400, "unreadable_media", message);
}

/** Ignores the declared type. A container's tracks decide later between "video" and "audio". */
export async function sniffKind(firstBytes) {
  const type = await fileTypeFromBuffer(firstBytes).catch(() => undefined);
  const kind = KINDS_BY_SNIFFED_EXTENSION[type?.ext];
  if (kind) return kind;
  throw new ApiError(
    400,
    "unsupported_media",
    "That kind of file can’t be added. Try a JPEG or PNG photo, an MP4 or MOV video, or an M4A voice note.",
  );
}
