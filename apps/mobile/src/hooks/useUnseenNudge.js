import { useSeenWrites } from "#hooks/useSeenWrites";
import { useToday } from "#hooks/useToday";

export function useUnseenNudge() {
  const nudge = useToday().data?.nudge;
  const { seenIds, markSeen } = useSeenWrites({
    kind: "nudgeSeen",
    label: "“Thinking of you”, marked as seen",
    resource: "today",
    url: "/nudges",
  });
  return {
    nudge: seenIds.includes(nudge?.id) ? null : nudge,
    markSeen: () => markSeen(nudge.id),
  };
}
