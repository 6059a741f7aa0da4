import { useApiQuery } from "#hooks/useApiQuery";
import { useSeenWrites } from "#hooks/useSeenWrites";

const STICKERS_QUERY = { queryKey: ["stickers"], url: "/stickers" };

// Only an award is announced by an event, so progress is read again each time it is shown.
export function useStickers() {
  return useApiQuery({ ...STICKERS_QUERY, refetchOnMount: "always" });
}

/** The earned stickers whose celebration the viewer has not dismissed. */
export function useUnseenStickers() {
  const { seenIds, markSeen } = useSeenWrites({
    kind: "stickerSeen",
    label: "New sticker",
    resource: "stickers",
    url: "/stickers",
  });
  const { data } = useApiQuery(STICKERS_QUERY);
  const stickers = (data?.stickers ?? []).filter(
    ({ code, earnedOn, seen }) => earnedOn && !seen && !seenIds.includes(code),
  );
  return { stickers, markSeen };
}
