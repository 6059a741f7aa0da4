import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useMe } from "#hooks/useMe";
import { useOutbox } from "#hooks/useOutbox";

function useOutboxEntries(predicate) {
  const { store } = useOutbox();
  return useStore(
    store,
    useShallow(({ entries }) => entries.filter(predicate)),
  );
}

/**
 * This couple's writes of `kinds` that the cache may not reflect yet, oldest first.
 * The cache may also reflect them already, so an overlay must be idempotent.
 */
export function usePendingWrites(kinds, { includeFailed = false } = {}) {
  const { coupleId } = useMe();
  return useOutboxEntries(
    (entry) =>
      [kinds].flat().includes(entry.kind) &&
      entry.coupleId === coupleId &&
      (includeFailed || entry.status !== "failed"),
  );
}

/** Every write of this user that the server has not accepted, a former couple's included. */
export function useUnsentWrites() {
  return useOutboxEntries(({ status }) => status !== "sent");
}
