import { StickerArt } from "#components/Stickers/StickerArt";
import { Celebration } from "#components/ui/Celebration";
import { useUnseenSticker } from "#hooks/useStickers";
import { STICKER_DESIGNS } from "./stickerDesigns.js";

export function StickerCelebration() {
  const { sticker, markSeen } = useUnseenSticker();
  if (!sticker) return null;
  const { title, message } = STICKER_DESIGNS[sticker.code];
  return (
    <Celebration
      visible
      title={title}
      message={`${message}\n\nA new sticker for your album.`}
      onClose={markSeen}
    >
      <StickerArt sticker={sticker} className="max-w-64" />
    </Celebration>
  );
}
