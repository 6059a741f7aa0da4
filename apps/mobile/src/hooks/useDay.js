import { useApiQuery } from "#hooks/useApiQuery";

/** Disabled while `dayId` is absent. */
export function useDay(dayId) {
  return useApiQuery({
    queryKey: ["days", dayId],
    url: `/days/${dayId}`,
    enabled: Boolean(dayId),
    persist: false,
  });
}
