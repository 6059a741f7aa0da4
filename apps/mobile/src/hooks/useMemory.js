import { useQueryClient } from "@tanstack/react-query";
import { useApiQuery } from "#hooks/useApiQuery";
import { MEMORY_LISTS_KEY } from "#hooks/useMemories";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { overlayMemories } from "#utils/memories/overlay";
import { MEMORY_WRITE_KIND } from "#utils/memories/writes";

/** The copy of the memory in a list that was fetched after `updatedAt`, which is 0 without data. */
function findListedMemory(queryClient, id, updatedAt) {
  return queryClient
    .getQueriesData({
      queryKey: MEMORY_LISTS_KEY,
      predicate: ({ state }) => state.dataUpdatedAt > updatedAt,
    })
    .flatMap(([, data]) => data?.pages ?? [])
    .filter(({ isOutdated }) => !isOutdated || updatedAt === 0)
    .flatMap((page) => page.memories)
    .find((memory) => memory.id === id);
}

/** The memory's outbox entries, failed ones included. */
export function useMemoryWrites(id) {
  const writes = usePendingWrites(MEMORY_WRITE_KIND, { includeFailed: true });
  return writes.filter(({ meta }) => meta.memoryId === id);
}

/** Falls back to a list's newer copy, so that a memory opens at once and offline. */
export function useMemory(id) {
  const queryClient = useQueryClient();
  const writes = useMemoryWrites(id).filter(
    ({ status }) => status !== "failed",
  );
  const query = useApiQuery({
    queryKey: ["memories", "detail", id],
    url: `/memories/${id}`,
    enabled: !writes.some(
      ({ isCreate, status }) => isCreate && status !== "sent",
    ),
  });
  if (query.error?.status === 404) return { query, isPurged: true };

  const needsFallback = !query.data || query.isPaused || query.isError;
  const storedMemory =
    (needsFallback && findListedMemory(queryClient, id, query.dataUpdatedAt)) ||
    query.data;
  const [memory] = overlayMemories(storedMemory ? [storedMemory] : [], writes);
  return { query, memory };
}
