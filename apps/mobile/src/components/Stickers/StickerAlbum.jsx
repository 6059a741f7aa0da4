import { View } from "react-native";
import { NextSticker } from "#components/Stickers/NextSticker";
import { StickerTile } from "#components/Stickers/StickerTile";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Section } from "#components/ui/Section";
import { Skeleton } from "#components/ui/Skeleton";
import { useTw } from "#hooks/useTw";

function StickerGrid({ stickers }) {
  const tw = useTw();
  const [nextSticker] = stickers
    .filter(({ earnedOn }) => !earnedOn)
    .sort(
      (first, second) =>
        second.progress / second.target - first.progress / first.target,
    );
  return (
    <>
      <View style={tw("-mx-2 flex-row flex-wrap justify-center gap-y-3")}>
        {stickers.map((sticker) => (
          <StickerTile key={sticker.code} sticker={sticker} />
        ))}
      </View>
      {nextSticker && <NextSticker sticker={nextSticker} />}
    </>
  );
}

function EarnedCountChip({ stickers }) {
  const earnedCount = stickers.filter(({ earnedOn }) => earnedOn).length;
  return <Chip label={`${earnedCount} of ${stickers.length}`} />;
}

export function StickerAlbum({ query }) {
  return (
    <Card>
      <Section
        title="Sticker album"
        action={
          query.data && <EarnedCountChip stickers={query.data.stickers} />
        }
      >
        <QueryBoundary
          compact
          query={query}
          skeleton={<Skeleton className="h-80" />}
        >
          {({ stickers }) => <StickerGrid stickers={stickers} />}
        </QueryBoundary>
      </Section>
    </Card>
  );
}
