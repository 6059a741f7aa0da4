import { QueryClient } from "@tanstack/react-query";
import { MINUTE_MS } from "@twomorrow/rules";
import { isRefusal } from "#utils/apiError";

const MAX_RETRY_COUNT = 2;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Socket events invalidate what changes; this only bounds the age of signed URLs.
        staleTime: 5 * MINUTE_MS,
        // A collected query would also leave the persisted cache and be missing offline.
        gcTime: Infinity,
        retry: (retryCount, error) =>
          retryCount < MAX_RETRY_COUNT && !isRefusal(error),
      },
      // Offline, a mutation fails at once. Writes that can wait go through the outbox.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

/**
 * Invalidates the queries of `resources` (all, if omitted) and resolves after the active ones refetch.
 * Requests in flight are cancelled first, because their responses may predate the change.
 */
export function refetchResources(
  queryClient,
  resources,
  { refetchType = "active" } = {},
) {
  const filters = {
    predicate: ({ queryKey }) => resources?.includes(queryKey[0]) ?? true,
  };
  queryClient.cancelQueries(filters);
  return queryClient.invalidateQueries({ ...filters, refetchType });
}

function isRefetched({ state }) {
  // A query that was created after the change is not invalidated, but may not have loaded.
  const isCurrent = state.data !== undefined && !state.isInvalidated;
  return isCurrent || isRefusal(state.error);
}

/** True once the cache reflects a change for which `refetchResources(resources)` was called. */
export function hasRefetchedResources(queryClient, resources) {
  const queriesByResource = resources.map((resource) =>
    queryClient.getQueryCache().findAll({
      queryKey: [resource],
      predicate: (query) => query.isActive() || query.state.data !== undefined,
    }),
  );
  const activeQueries = queriesByResource
    .flat()
    .filter((query) => query.isActive());
  // An unmounted list is refetched on its next mount and shows its old data until then.
  const [overlaidQueries = []] = queriesByResource;
  return (
    activeQueries.every(isRefetched) &&
    (overlaidQueries.length === 0 || overlaidQueries.some(isRefetched))
  );
}
