import { PHOTO_MAX_SIDE, THUMBNAIL_MAX_SIDE } from "@twomorrow/rules";
import { createVideoPlayer } from "expo-video";
import { compressImage } from "#utils/media/compressImage";
import { raceTimeout } from "#utils/raceTimeout";

const VIDEO_LOAD_TIMEOUT_MS = 5000;

async function capturePoster(videoUri) {
  const player = createVideoPlayer(null);
  try {
    // iOS returns no thumbnails until the source has loaded.
    const sourceLoad = new Promise((resolve) =>
      player.addListener("sourceLoad", resolve),
    );
    await player.replaceAsync(videoUri);
    await raceTimeout(sourceLoad, VIDEO_LOAD_TIMEOUT_MS);
    const [frame] = await player.generateThumbnailsAsync([0]);
    return await compressImage(frame, THUMBNAIL_MAX_SIDE);
  } finally {
    player.release();
  }
}

export const images = {
  compressPhoto: (uri) => compressImage(uri, PHOTO_MAX_SIDE),
  capturePoster,
};
