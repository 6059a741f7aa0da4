import { drawPicture } from "@twomorrow/dev/media/pictures";
import { uploadPicture } from "@twomorrow/dev/media/uploads";

const SMALL_SIZE = { width: 64, height: 48 };

export function drawSmallPicture(seed) {
  return drawPicture({ ...SMALL_SIZE, seed });
}

export function uploadSmallPicture(user, seed) {
  return uploadPicture(user, { ...SMALL_SIZE, seed });
}

/** Posts a new picture as `user`'s photo of `date`, and returns the day. */
export async function postDailyPhoto(user, date, headers) {
  const mediaKey = await uploadSmallPicture(user);
  return user.put(`/photos/${date}`, { mediaKey }, headers);
}

/** Fetches a signed `url` as an image or video view does: without a token. */
export async function downloadFile(url, headers) {
  const response = await fetch(url, { headers });
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

/** The names of the files that the memory store holds for `mediaKey`. */
export function listStoredFiles(server, mediaKey) {
  const { files } = server.services.mediaStore;
  return [...files.keys()].filter((name) => name.startsWith(mediaKey));
}
