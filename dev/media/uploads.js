// Each generates a file, uploads it as the API `client`, and returns its media key.
import { createAudio } from "./audio.js";
import { drawPicture } from "./pictures.js";
import { createVideo, VIDEO_SIZE } from "./video.js";

async function uploadBytes(client, bytes) {
  const { mediaKey } = await client.post("/media", bytes);
  return mediaKey;
}

export async function uploadPicture(client, options) {
  return uploadBytes(client, await drawPicture(options));
}

export async function uploadVideo(client, options) {
  const mediaKey = await uploadBytes(client, await createVideo(options));
  const poster = await drawPicture({
    scene: "hills",
    ...options,
    ...VIDEO_SIZE,
  });
  await client.post(`/media/${mediaKey}/poster`, poster);
  return mediaKey;
}

export async function uploadAudio(client, options) {
  return uploadBytes(client, await createAudio(options));
}
