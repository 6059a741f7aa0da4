import { useQuery } from "@tanstack/react-query";
import { useApi } from "#hooks/useApi";
import { fetchBody } from "#utils/apiClient";
import { TRANSIENT_QUERY_OPTIONS } from "#utils/queryPersistence";

/** Reads `url` into the cache. The root of `queryKey` is the resource that socket events name. */
export function useApiQuery({ url, params, persist = true, ...options }) {
  const api = useApi();
  return useQuery({
    queryFn: ({ signal }) => fetchBody(api, url, { params, signal }),
    ...(persist ? {} : TRANSIENT_QUERY_OPTIONS),
    ...options,
  });
}
