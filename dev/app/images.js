import { compressImage } from "@twomorrow/mobile/utils/media/compressImage";
import { PHOTO_MAX_SIDE, THUMBNAIL_MAX_SIDE } from "@twomorrow/rules";

async function capturePoster(videoUri) {
  const video = document.createElement("video");
  // A frame is certain to be decoded only after a seek.
  await new Promise((onseeked, onerror) =>
    Object.assign(video, {
      onseeked,
      onerror,
      src: videoUri,
      currentTime: 0.001,
    }),
  );
  const canvas = Object.assign(document.createElement("canvas"), {
    width: video.videoWidth,
    height: video.videoHeight,
  });
  canvas.getContext("2d").drawImage(video, 0, 0);
  return compressImage(canvas.toDataURL(), THUMBNAIL_MAX_SIDE);
}

export const images = {
  capturePoster,
  compressPhoto: (uri) => compressImage(uri, PHOTO_MAX_SIDE),
};
