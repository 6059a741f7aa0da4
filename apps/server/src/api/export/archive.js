import { ZipFile } from "yazl";
import { collectRecords } from "#api/export/collectRecords";
import { renderDiary } from "#api/export/diary";
import { getProfile } from "#api/me/profile";
import { openMediaStream } from "#api/media/download";

/** Every object within `value` that has a `mediaKey`. */
function findMediaReferences(value) {
  if (typeof value !== "object" || value === null) return [];
  const nestedReferences = Object.values(value).flatMap(findMediaReferences);
  return value.mediaKey ? [value, ...nestedReferences] : nestedReferences;
}

/** Adds each referenced file to `zip`, and its path to the reference as `file`. */
async function addMediaFiles(zip, services, viewer, records) {
  let activeStream;
  zip.outputStream.on("close", () => activeStream?.destroy());

  for (const reference of findMediaReferences(records)) {
    const media = await openMediaStream(services, viewer, reference.mediaKey);
    if (!media) continue;
    reference.file = `media/${reference.mediaKey}.${media.extension}`;
    zip.addReadStreamLazy(
      reference.file,
      { compress: false },
      (provideStream) => {
        // yazl leaves a source's errors uncaught.
        activeStream = media.stream.on("error", (error) =>
          zip.outputStream.destroy(error),
        );
        provideStream(null, activeStream);
      },
    );
  }
}

async function exportProfile(db, viewer) {
  const { id, email, name, birthDate, tz, avatar, couple } = await getProfile(
    db,
    viewer,
  );
  const { meetAt, bestStreak } = viewer.couple;
  return {
    profile: { id, email, name, birthDate, tz, avatar },
    couple: couple && { ...couple, meetAt, bestStreak },
  };
}

/** A ZIP of media/, data.json and diary.html. Media is read only as fast as the client downloads. */
export async function createArchiveStream(services, viewer, { ownOnly }) {
  const records = {
    exportedAt: viewer.now,
    ...(await exportProfile(services.db, viewer)),
    ...(await collectRecords(services.db, viewer, { ownOnly })),
  };
  const zip = new ZipFile();
  zip.outputStream.on("error", (err) =>
    services.logger.warn({ err }, "export stream aborted"),
  );
  await addMediaFiles(zip, services, viewer, records);
  zip.addBuffer(Buffer.from(JSON.stringify(records, null, 2)), "data.json");
  zip.addBuffer(Buffer.from(renderDiary(records)), "diary.html");
  zip.end();
  return zip.outputStream;
}
