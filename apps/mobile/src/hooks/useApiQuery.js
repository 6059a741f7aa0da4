import { useQuery } from "@tanstack/react-query";
import { useApi } from "#hooks/useApi";
import { TRANSIENT_QUERY_OPTIONS } from "#utils/queryPersistence";

/** Reads `url` into the cache. The root of `queryKey` is the resource that socket events name. */
export function useApiQuery({ url, params, persist = true, ...options }) {
  const api = useApi();
  return useQuery({
    async queryFn({ signal }) {
      const { data } = await api.get(url, { params, signal });
      return data;
    },
    ...(persist ? {} : TRANSIENT_QUERY_OPTIONS),
    ...options,
  });
}
