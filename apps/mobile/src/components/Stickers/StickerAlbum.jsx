import { View } from "react-native";
import { NextSticker } from "#components/Stickers/NextSticker";
import { StickerTile } from "#components/Stickers/StickerTile";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Section } from "#components/ui/Section";
import { useTw } from "#hooks/useTw";

export function StickerAlbum({ stickers }) {
  const tw = useTw();
  const unearnedStickers = stickers.filter(({ earnedOn }) => !earnedOn);
  const earnedCount = stickers.length - unearnedStickers.length;
  const [nextSticker] = unearnedStickers.sort(
    (first, second) =>
      second.progress / second.target - first.progress / first.target,
  );
  return (
    <Card>
      <Section
        title="Sticker album"
        action={<Chip label={`${earnedCount} of ${stickers.length}`} />}
      >
        <View style={tw("-mx-2 flex-row flex-wrap justify-center gap-y-3")}>
          {stickers.map((sticker) => (
            <StickerTile key={sticker.code} sticker={sticker} />
          ))}
        </View>
        {nextSticker && <NextSticker sticker={nextSticker} />}
      </Section>
    </Card>
  );
}
