import { useMemo } from "react";
import { usePagedQuery } from "#hooks/usePagedQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { applyRecordWrite } from "#utils/outbox/applyRecordWrite";

// The server's order, so that a trip keeps its position when it syncs.
function compareTrips(first, second) {
  return first.start + first.id < second.start + second.id ? 1 : -1;
}

/** The loaded trips with pending writes applied, latest start first. */
export function useTrips() {
  const query = usePagedQuery({
    queryKey: ["trips", "list"],
    url: "/trips",
    field: "trips",
  });
  const writes = usePendingWrites("trip");
  const trips = useMemo(
    () => [...writes.reduce(applyRecordWrite, query.items)].sort(compareTrips),
    [query.items, writes],
  );
  return { query, trips };
}
