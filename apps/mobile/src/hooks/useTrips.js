import { useMemo } from "react";
import { usePagedQuery } from "#hooks/usePagedQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { applyRecordWrite } from "#utils/outbox/applyRecordWrite";
import { sortDescending } from "#utils/recordLists";

// The server's order, so that a trip keeps its position when it syncs.
function getSortKey({ start, id }) {
  return start + id;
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
    () =>
      sortDescending(writes.reduce(applyRecordWrite, query.items), getSortKey),
    [query.items, writes],
  );
  return { query, trips };
}
