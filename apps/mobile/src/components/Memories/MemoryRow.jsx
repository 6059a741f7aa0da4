import { useNavigation } from "@react-navigation/native";
import { findCover } from "@twomorrow/rules";
import BookHeart from "lucide-react-native/icons/book-heart";
import { MediaImage } from "#components/Media/MediaImage";
import { ListRow } from "#components/ui/ListRow";
import { useLocalDate } from "#hooks/useNow";
import { formatDayMonth } from "#utils/format";
import { joinDetails } from "#utils/memories/descriptions";

/** A compact row that opens `memory`. */
export function MemoryRow({ memory }) {
  const navigation = useNavigation();
  const today = useLocalDate();
  const coverMedia = findCover(memory)?.media;
  return (
    <ListRow
      title={memory.title}
      subtitle={joinDetails([
        formatDayMonth(memory.date, today),
        memory.placeName,
      ])}
      icon={coverMedia ? undefined : BookHeart}
      leading={
        coverMedia && (
          <MediaImage media={coverMedia} className="h-11 w-11 rounded-field" />
        )
      }
      onPress={() => navigation.navigate("Memory", { id: memory.id })}
    />
  );
}
