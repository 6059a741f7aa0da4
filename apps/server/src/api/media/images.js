import {
  PHOTO_MAX_PIXEL_COUNT,
  PHOTO_MAX_SIDE,
  THUMBNAIL_MAX_SIDE,
} from "@twomorrow/rules";
import pLimit from "p-limit";
import sharp from "sharp";
import { rgbaToThumbHash } from "thumbhash";
import { createUnreadableError } from "#api/media/formats";
import { ApiError } from "#utils/errors";

const PHOTO_QUALITY = 85;
const THUMBNAIL_QUALITY = 75;
// The hash is computed on the event loop, and a larger input does not improve it.
const THUMBHASH_MAX_SIDE = 32;

// Above this size libvips decodes to a temporary file, which would put plaintext on disk.
process.env.VIPS_DISC_THRESHOLD = "2g";
// No image is processed twice.
sharp.cache(false);
sharp.concurrency(1);

/** sharp shares libuv's four threads with file access, so more jobs than this stall every download. */
export const runImageJob = pLimit(2);

function throwUnreadableError() {
  throw createUnreadableError();
}

function resizeImage(bytes, maxSide) {
  // Some phones write valid JPEGs that libjpeg warns about, hence `failOn`.
  return sharp(bytes, { autoOrient: true, failOn: "error" })
    .resize(maxSide, maxSide, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" });
}

/** Returns an upright JPEG. sharp writes no metadata unless asked to. */
async function renderJpeg(bytes, maxSide, quality) {
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwUnreadableError);
  if (header.width * header.height > PHOTO_MAX_PIXEL_COUNT) {
    throw new ApiError(413, "too_large", "Photos can be up to 110 megapixels.");
  }
  const { data, info } = await resizeImage(bytes, maxSide)
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError);
  return { bytes: data, width: info.width, height: info.height };
}

export function renderPhoto(bytes) {
  return renderJpeg(bytes, PHOTO_MAX_SIDE, PHOTO_QUALITY);
}

export async function renderThumbnail(imageBytes) {
  const { bytes } = await renderJpeg(
    imageBytes,
    THUMBNAIL_MAX_SIDE,
    THUMBNAIL_QUALITY,
  );
  const { data, info } = await sharp(bytes)
    .resize(THUMBHASH_MAX_SIDE, THUMBHASH_MAX_SIDE, { fit: "inside" })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const hash = rgbaToThumbHash(info.width, info.height, data);
  return { bytes, thumbhash: Buffer.from(hash).toString("base64") };
}
