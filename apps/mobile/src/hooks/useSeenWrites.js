import { useOutbox } from "#hooks/useOutbox";
import { usePendingWrites } from "#hooks/usePendingWrites";

/** Queues `PUT ${url}/${id}/seen`. `seenIds` are those that the cache may not reflect yet. */
export function useSeenWrites({ kind, label, resource, url }) {
  const outbox = useOutbox();
  const seenIds = usePendingWrites(kind).map(({ recordKey }) => recordKey);

  function markSeen(id) {
    outbox.enqueue({
      kind,
      label,
      method: "PUT",
      url: `${url}/${id}/seen`,
      resources: [resource],
      recordKey: id,
    });
  }

  return { seenIds, markSeen };
}
