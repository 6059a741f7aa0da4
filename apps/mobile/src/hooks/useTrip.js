import { useApiQuery } from "#hooks/useApiQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { useTrips } from "#hooks/useTrips";
import { applyRecordWrite } from "#utils/outbox/applyRecordWrite";
import { findById } from "#utils/recordLists";

/** Takes the trip from the list, which is available offline, and fetches only one on an unloaded page. */
export function useTrip(id) {
  const list = useTrips();
  const listedTrip = findById(list.trips, id);
  const isUnlisted = Boolean(id) && !listedTrip && Boolean(list.query.data);
  const needsFetch = isUnlisted && list.query.hasNextPage;
  const query = useApiQuery({
    queryKey: ["trips", id],
    url: `/trips/${id}`,
    enabled: needsFetch,
  });
  const writes = usePendingWrites("trip");

  if (!needsFetch) {
    return { query: list.query, trip: listedTrip, isDeleted: isUnlisted };
  }
  const isDeleted = query.error?.status === 404;
  const fetchedTrips = query.data && !isDeleted ? [query.data] : [];
  const trip = findById(writes.reduce(applyRecordWrite, fetchedTrips), id);
  return { query, trip, isDeleted };
}
