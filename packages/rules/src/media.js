const MEGABYTE = 1024 * 1024;

export const PHOTO_MAX_SIDE = 2048;
export const PHOTO_MAX_PIXEL_COUNT = 110_000_000;
export const THUMBNAIL_MAX_SIDE = 720;

export const MEDIA_LIMITS = {
  photo: {
    maxBytes: 40 * MEGABYTE,
    sizeMessage: "Photos can be up to 40 MB.",
  },
  video: {
    maxBytes: 1024 * MEGABYTE,
    sizeMessage: "Videos can be up to 1 GB.",
    maxDurationSeconds: 180,
    durationMessage: "Videos can be up to 3 minutes long.",
  },
  audio: {
    maxBytes: 1024 * MEGABYTE,
    sizeMessage: "Voice notes can be up to 1 GB.",
    maxDurationSeconds: 600,
    durationMessage: "Voice notes can be up to 10 minutes long.",
  },
};

/** Compares whole seconds, because encoders pad a three-minute recording by a frame or two. */
export function exceedsMaxDuration(kind, durationSeconds) {
  return Math.round(durationSeconds) > MEDIA_LIMITS[kind].maxDurationSeconds;
}
