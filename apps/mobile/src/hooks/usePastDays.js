import { keepPreviousData } from "@tanstack/react-query";
import { useApiQuery } from "#hooks/useApiQuery";
import { useIsOnline } from "#hooks/useIsOnline";
import { useWindowedQuery } from "#hooks/useWindowedQuery";

/** `filter` is "all" or "unanswered". A `searchText` replaces it. */
export function usePastDays({ filter, searchText }) {
  const isOnline = useIsOnline();
  const params = searchText ? { q: searchText } : { filter };
  return useWindowedQuery({
    queryKey: ["days", params],
    url: "/days",
    field: "days",
    params,
    persist: !searchText,
    // Offline, the previous list would stay on screen as if it were the result.
    placeholderData: isOnline ? keepPreviousData : undefined,
  });
}

export function useArchiveSummary() {
  return useApiQuery({ queryKey: ["days", "summary"], url: "/days/summary" });
}
