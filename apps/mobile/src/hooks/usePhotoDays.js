import { useApiQuery } from "#hooks/useApiQuery";
import { useLocalDate } from "#hooks/useNow";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { useToday } from "#hooks/useToday";
import { buildPhotoDay, PHOTO_WRITE_KIND } from "#utils/photoDays";

/** The couple's current day; the phone's date until Today has loaded. */
export function useCoupleDate() {
  const localDate = useLocalDate();
  return useToday().data?.date ?? localDate;
}

export function usePendingPhotos() {
  return usePendingWrites(PHOTO_WRITE_KIND, { includeFailed: true });
}

export function useTodayPhotos(today) {
  return buildPhotoDay(today.date, today.photos, usePendingPhotos());
}

/** The query of a YYYY-MM `month`, and `getDay(date)` for any of its dates. */
export function usePhotoMonth(month) {
  const writes = usePendingPhotos();
  const query = useApiQuery({
    queryKey: ["photos", month],
    url: "/photos",
    params: { month },
  });

  function getDay(date) {
    const day = query.data?.days.find((candidate) => candidate.date === date);
    return buildPhotoDay(date, day, writes);
  }

  return { query, getDay };
}
