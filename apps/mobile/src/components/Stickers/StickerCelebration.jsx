import { StickerArt } from "#components/Stickers/StickerArt";
import { Celebration } from "#components/ui/Celebration";
import { STICKER_DESIGNS } from "./stickerDesigns.js";

export function StickerCelebration({ sticker, onClose }) {
  const { title, message } = STICKER_DESIGNS[sticker.code];
  return (
    <Celebration
      visible
      title={title}
      message={`${message}\n\nA new sticker for your album.`}
      onClose={onClose}
    >
      <StickerArt sticker={sticker} className="max-w-64" />
    </Celebration>
  );
}
