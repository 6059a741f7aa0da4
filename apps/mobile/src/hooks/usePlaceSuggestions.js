import { keepPreviousData } from "@tanstack/react-query";
import { useApiQuery } from "#hooks/useApiQuery";
import { useDebouncedValue } from "#hooks/useDebouncedValue";

const DEBOUNCE_MS = 150;

export function usePlaceSuggestions(text) {
  const q = useDebouncedValue(text, DEBOUNCE_MS);
  const query = useApiQuery({
    queryKey: ["places", q],
    url: "/places",
    params: { q },
    persist: false,
    retry: false,
    placeholderData: keepPreviousData,
  });
  const isUnavailable = query.isPaused || query.isError;
  return {
    towns: isUnavailable ? [] : (query.data?.places ?? []),
    isLoading: query.isFetching,
    isUnavailable,
  };
}
