import { useApiQuery } from "#hooks/useApiQuery";

export function useFilmStatus() {
  // Daily photos also count, and their events do not name this resource.
  return useApiQuery({
    queryKey: ["film", "status"],
    url: "/film",
    staleTime: 0,
  });
}

/** Never cached: the player keeps the slides that it starts with. */
export function useFilmSlides(year) {
  return useApiQuery({
    queryKey: ["film", "slides", year],
    url: "/film/slides",
    params: { year },
    persist: false,
    gcTime: 0,
  });
}
