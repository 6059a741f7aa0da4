import { usePagedQuery } from "#hooks/usePagedQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { applyRecordWrite } from "#utils/outbox/applyRecordWrite";

function compareWishes(first, second) {
  return (
    Number(first.fulfilled) - Number(second.fulfilled) ||
    Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

/** The loaded wishes of `ownerId` with pending writes applied: open ones first, then newest first. */
export function useWishes(ownerId) {
  const query = usePagedQuery({
    queryKey: ["wishes", ownerId],
    url: "/wishes",
    field: "wishes",
    params: { ownerId },
  });
  const wishes = usePendingWrites("wish")
    .reduce(applyRecordWrite, query.items)
    .filter((wish) => wish.ownerId === ownerId)
    .sort(compareWishes);
  return { query, wishes };
}
