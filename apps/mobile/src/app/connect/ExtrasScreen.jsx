import LayoutGrid from "lucide-react-native/icons/layout-grid";
import { FilmCard } from "#components/Film/FilmCard";
import { StickerAlbum } from "#components/Stickers/StickerAlbum";
import { Card } from "#components/ui/Card";
import { RouteRow } from "#components/ui/RouteRow";
import { Screen } from "#components/ui/Screen";
import { useStickers } from "#hooks/useStickers";

export default function ExtrasScreen() {
  const stickerQuery = useStickers();
  return (
    <Screen title="Extras" back refreshing={stickerQuery.isRefetching}>
      <StickerAlbum query={stickerQuery} />
      <FilmCard />
      <Card>
        <RouteRow
          route="WidgetGuide"
          icon={LayoutGrid}
          title="Home-screen widget"
          subtitle="Send “thinking of you” in one tap"
        />
      </Card>
    </Screen>
  );
}
