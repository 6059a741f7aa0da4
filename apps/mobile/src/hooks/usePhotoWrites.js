import { useOutbox } from "#hooks/useOutbox";
import { usePendingPhotos } from "#hooks/usePhotoDays";
import { formatDayMonth } from "#utils/format";
import { getPhotoRecordKey, PHOTO_WRITE_KIND } from "#utils/photoDays";

/** Posts and removes the user's photo of `date`. */
export function usePhotoWrites(date) {
  const outbox = useOutbox();
  const recordKey = getPhotoRecordKey(date);
  const unsentWrites = usePendingPhotos().filter(
    (write) => write.recordKey === recordKey && write.status !== "sent",
  );

  /** Each write supersedes the day's unsent ones. */
  async function enqueueWrite(write) {
    await outbox.enqueue({
      kind: PHOTO_WRITE_KIND,
      url: `/photos/${date}`,
      resources: ["today", "photos"],
      recordKey,
      ...write,
    });
    await Promise.all(unsentWrites.map(({ id }) => outbox.discard(id)));
  }

  const dateText = formatDayMonth(date);
  return {
    postPhoto: (file) =>
      enqueueWrite({ label: `Photo for ${dateText}`, method: "PUT", file }),
    removePhoto: () =>
      enqueueWrite({
        label: `Removing the photo for ${dateText}`,
        method: "DELETE",
      }),
  };
}
