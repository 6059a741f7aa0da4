import { ZipFile } from "yazl";
import { renderDiary } from "#api/export/diary";
import { readSnapshot } from "#api/export/snapshot";
import { createMediaStream } from "#api/media/download";
import { getExtension } from "#api/media/formats";

/** Every object within `value` that has a `mediaKey`. */
function findMediaReferences(value) {
  if (typeof value !== "object" || value === null) return [];
  const nestedReferences = Object.values(value).flatMap(findMediaReferences);
  return value.mediaKey ? [value, ...nestedReferences] : nestedReferences;
}

/** Adds each referenced file to `zip`, and its path to the reference as `file`. */
function addMediaFiles(zip, services, viewer, { records, mediaByKey }) {
  let activeStream;
  zip.outputStream.on("close", () => activeStream?.destroy());

  for (const reference of findMediaReferences(records)) {
    const media = mediaByKey.get(reference.mediaKey);
    reference.file = `media/${media.key}.${getExtension(media.mimeType)}`;
    zip.addReadStreamLazy(
      reference.file,
      { compress: false },
      (provideStream) => {
        activeStream = createMediaStream(services, viewer, media);
        // yazl leaves a source's errors uncaught.
        activeStream.on("error", (error) => zip.outputStream.destroy(error));
        provideStream(null, activeStream);
      },
    );
  }
}

/** Yields a ZIP of media/, data.json and diary.html. Media is read only as fast as the client downloads. */
export async function* streamArchive(services, viewer, { ownOnly }) {
  const { records, mediaByKey } = await readSnapshot(services.db, viewer, {
    ownOnly,
  });
  const zip = new ZipFile();
  try {
    addMediaFiles(zip, services, viewer, { records, mediaByKey });
    zip.addBuffer(Buffer.from(JSON.stringify(records, null, 2)), "data.json");
    zip.addBuffer(Buffer.from(renderDiary(records)), "diary.html");
    zip.end();
    yield* zip.outputStream;
  } finally {
    zip.outputStream.destroy();
  }
}
