import { useState } from "react";
import { Keyboard } from "react-native";
import { StickerArt } from "#components/Stickers/StickerArt";
import { StickerCelebration } from "#components/Stickers/StickerCelebration";
import { Card } from "#components/ui/Card";
import { ListRow } from "#components/ui/ListRow";
import { Reveal } from "#components/ui/Reveal";
import { useUnseenStickers } from "#hooks/useStickers";

/** Opens a sticker's celebration only on a tap, so that it never covers the unlocked answers. */
export function NewStickerCard() {
  const { stickers, markSeen } = useUnseenStickers();
  const [openCode, setOpenCode] = useState(null);
  const [sticker] = stickers;
  if (!sticker) return null;

  function openCelebration() {
    // A focused answer field would keep the celebration paused.
    Keyboard.dismiss();
    setOpenCode(sticker.code);
  }

  function closeCelebration() {
    markSeen(sticker.code);
    setOpenCode(null);
  }

  return (
    <Reveal spring>
      <Card className="py-3">
        <ListRow
          title="A new sticker"
          subtitle="Tap to open it"
          leading={<StickerArt sticker={sticker} className="w-14" />}
          onPress={openCelebration}
        />
      </Card>
      {sticker.code === openCode && (
        <StickerCelebration sticker={sticker} onClose={closeCelebration} />
      )}
    </Reveal>
  );
}
