import { useMe } from "#hooks/useMe";
import { useRecordWrites } from "#hooks/useRecordWrites";

export function useWishWrites() {
  const me = useMe();
  const writes = useRecordWrites({
    kind: "wish",
    label: "Wish",
    resource: "wishes",
  });
  return {
    ...writes,
    createRecord: (wish) =>
      writes.createRecord(wish, { ownerId: me.id, fulfilled: false }),
  };
}
