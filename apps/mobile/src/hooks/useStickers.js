import { useApiQuery } from "#hooks/useApiQuery";
import { useOutbox } from "#hooks/useOutbox";
import { usePendingWrites } from "#hooks/usePendingWrites";

const WRITE_KIND = "stickerView";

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
  const outbox = useOutbox();
  const dismissedCodes = usePendingWrites(WRITE_KIND).map(
    ({ recordKey }) => recordKey,
  );
  const sticker = useStickers().data?.stickers.find(
    ({ code, earnedOn, seen }) =>
      earnedOn && !seen && !dismissedCodes.includes(code),
  );

  function markSeen() {
    outbox.enqueue({
      kind: WRITE_KIND,
      label: "New sticker",
      method: "PUT",
      url: `/stickers/${sticker.code}/seen`,
      resources: ["stickers"],
      recordKey: sticker.code,
    });
  }

  return { sticker, markSeen };
}
