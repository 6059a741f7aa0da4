import { useMemo } from "react";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { useWindowedQuery } from "#hooks/useWindowedQuery";
import { matchesFilters, overlayMemories } from "#utils/memories/overlay";
import { MEMORY_WRITE_KIND } from "#utils/memories/writes";

export const MEMORY_LISTS_KEY = ["memories", "list"];

/** The loaded memories of `view` with pending writes applied, newest first. */
export function useMemories({ view, tripId, searchText } = {}) {
  const params = { view, tripId, q: searchText || undefined };
  const query = useWindowedQuery({
    queryKey: [...MEMORY_LISTS_KEY, params],
    url: "/memories",
    field: "memories",
    params,
    persist: !searchText,
  });
  const writes = usePendingWrites(MEMORY_WRITE_KIND);

  const memories = useMemo(() => {
    // Only the server knows what matches a search.
    const fetchedIds = new Set(query.items.map(({ id }) => id));
    return overlayMemories(query.items, writes)
      .filter((memory) => matchesFilters(memory, { view, tripId }))
      .filter(({ id }) => !searchText || fetchedIds.has(id));
  }, [query.items, searchText, tripId, view, writes]);

  return { query, memories };
}
