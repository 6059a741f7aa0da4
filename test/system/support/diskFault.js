import { readdir, rename, rm, writeFile } from "node:fs/promises";
import { PassThrough } from "node:stream";
import { createVideo } from "@twomorrow/dev/media/video";
import { vi } from "vitest";

const VIDEO_BYTE_COUNT = 2_000_000;

async function hasFile(directory) {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.some((entry) => entry.isFile());
}

/** Makes the empty `mediaDirectory` unusable halfway through an upload, then restores it. */
export async function failDiskDuringUpload(user, mediaDirectory, headers) {
  const bytes = Buffer.from(
    await createVideo({ seed: 1, byteCount: VIDEO_BYTE_COUNT }),
  );
  const body = new PassThrough();
  const pendingResponse = user.request("POST", "/media", body, headers);
  body.write(bytes.subarray(0, VIDEO_BYTE_COUNT / 2));
  await vi.waitUntil(() => hasFile(mediaDirectory), { timeout: 20_000 });

  // Permissions do not stop root; a regular file at the directory's path stops everyone.
  const detachedDirectory = `${mediaDirectory}-detached`;
  await rename(mediaDirectory, detachedDirectory);
  await writeFile(mediaDirectory, "");
  body.end(bytes.subarray(VIDEO_BYTE_COUNT / 2));
  const { status } = await pendingResponse;

  await rm(mediaDirectory);
  await rename(detachedDirectory, mediaDirectory);
  return { status, bytes };
}
