import { useApiQuery } from "#hooks/useApiQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { useTrips } from "#hooks/useTrips";
import { applyRecordWrite } from "#utils/outbox/applyRecordWrite";

/** Takes the trip from the list, which is available offline, and fetches only one on an unloaded page. */
export function useTrip(id) {
  const list = useTrips();
  const listedTrip = list.trips.find((trip) => trip.id === id);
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
  const trip = writes
    .reduce(applyRecordWrite, query.data && !isDeleted ? [query.data] : [])
    .find((candidate) => candidate.id === id);
  return { query, trip, isDeleted };
}
