import { StickerCelebration } from "#components/Stickers/StickerCelebration";
import { useUnseenStickers } from "#hooks/useStickers";

// Streak stickers have no route: they arrive with an unlock, so NewStickerCard offers them below it.
const STICKER_CODES_BY_ROUTE = {
  Trips: "first_trip",
  Trip: "first_trip",
  Memories: "memories_10",
  Memory: "memories_10",
};

/** Celebrates an unseen sticker on the screens of the feature that earned it. */
export function RouteStickerCelebration({ routeName }) {
  const { stickers, markSeen } = useUnseenStickers();
  const sticker = stickers.find(
    ({ code }) => code === STICKER_CODES_BY_ROUTE[routeName],
  );
  if (!sticker) return null;
  return (
    <StickerCelebration
      sticker={sticker}
      onClose={() => markSeen(sticker.code)}
    />
  );
}
