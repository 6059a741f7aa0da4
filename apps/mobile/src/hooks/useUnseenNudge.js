import { useOutbox } from "#hooks/useOutbox";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { useToday } from "#hooks/useToday";

const WRITE_KIND = "nudgeSeen";

export function useUnseenNudge() {
  const outbox = useOutbox();
  const nudge = useToday().data?.nudge;
  const isSeen = usePendingWrites(WRITE_KIND).some(
    ({ recordKey }) => recordKey === nudge?.id,
  );

  function markSeen() {
    outbox.enqueue({
      kind: WRITE_KIND,
      label: "“Thinking of you”, marked as seen",
      method: "PUT",
      url: `/nudges/${nudge.id}/seen`,
      resources: ["today"],
      recordKey: nudge.id,
    });
  }

  return { nudge: isSeen ? null : nudge, markSeen };
}
