import { useApiQuery } from "#hooks/useApiQuery";
import { useSeenWrites } from "#hooks/useSeenWrites";

// Only an award is announced by an event, so progress is read again each time it is shown.
export function useStickers() {
  return useApiQuery({
    queryKey: ["stickers"],
    url: "/stickers",
    refetchOnMount: "always",
  });
}

/** The first earned sticker whose celebration the viewer has not dismissed, if there is one. */
export function useUnseenSticker() {
  const { seenIds, markSeen } = useSeenWrites({
    kind: "stickerSeen",
    label: "New sticker",
    resource: "stickers",
    url: "/stickers",
  });
  const sticker = useStickers().data?.stickers.find(
    ({ code, earnedOn, seen }) => earnedOn && !seen && !seenIds.includes(code),
  );
  return { sticker, markSeen: () => markSeen(sticker.code) };
}
