export const PHOTO_WRITE_KIND = "dailyPhoto";

export function getPhotoRecordKey(date) {
  return `${PHOTO_WRITE_KIND}:${date}`;
}

/** Overlays the latest of `writes` for `date` on the server's `day`, which is absent if nobody posted. */
export function buildPhotoDay(date, day, writes) {
  const storedDay = { date, posted: false, mine: null, partner: null, ...day };
  const write = writes.findLast(
    ({ recordKey }) => recordKey === getPhotoRecordKey(date),
  );
  return write ? { ...storedDay, mine: write.file ?? null, write } : storedDay;
}

export function isRevealed(photo) {
  return Boolean(photo) && !photo.locked;
}
