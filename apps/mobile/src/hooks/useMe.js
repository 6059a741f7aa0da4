import { useApiQuery } from "#hooks/useApiQuery";
import { useDataLayer } from "#hooks/useDataLayer";
import { ME_QUERY_KEY } from "#utils/coupleCache";

export function useMeQuery() {
  const { userId } = useDataLayer();
  return useApiQuery({
    queryKey: ME_QUERY_KEY,
    url: "/me",
    enabled: Boolean(userId),
  });
}

/** The signed-in user, or null. The navigator mounts no screen until it has loaded. */
export function useMe() {
  return useMeQuery().data ?? null;
}
