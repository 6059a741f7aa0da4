import { useNavigation } from "@react-navigation/native";
import { findCover } from "@twomorrow/rules";
import MapIcon from "lucide-react-native/icons/map";
import MapPin from "lucide-react-native/icons/map-pin";
import { View } from "react-native";
import { MediaImage } from "#components/Media/MediaImage";
import { VoicePlayer } from "#components/Media/VoicePlayer";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useLocalDate } from "#hooks/useNow";
import { useTrip } from "#hooks/useTrip";
import { useTw } from "#hooks/useTw";
import { formatWeekdayDate } from "#utils/format";

function TripChip({ id }) {
  const navigation = useNavigation();
  const { trip } = useTrip(id);
  if (!trip) return null;
  return (
    <Chip
      icon={MapIcon}
      label={trip.title}
      className="-my-2"
      onPress={() => navigation.navigate("Trip", { id })}
    />
  );
}

export function StoryCard({ memory, onOpen }) {
  const tw = useTw();
  const today = useLocalDate();
  const cover = findCover(memory);
  return (
    <Card className="gap-0 p-0">
      {cover?.media && (
        <Touchable aria-label="Open the cover" onPress={() => onOpen(cover.id)}>
          <MediaImage
            media={cover.media}
            full
            className="aspect-4/3 w-full rounded-t-[21px] bg-soft"
          />
        </Touchable>
      )}
      <View style={tw("gap-3 p-4")}>
        <View style={tw("gap-1")}>
          <Text variant="label">{formatWeekdayDate(memory.date, today)}</Text>
          <Text variant="heading" role="heading">
            {memory.title}
          </Text>
          {Boolean(memory.placeName) && (
            <View style={tw("flex-row items-center gap-1")}>
              <Icon icon={MapPin} color="muted" size={15} />
              <Text variant="caption" className="flex-1">
                {memory.placeName}
              </Text>
            </View>
          )}
        </View>
        {memory.tripId && <TripChip id={memory.tripId} />}
        {memory.text !== "" && <Text selectable>{memory.text}</Text>}
        {memory.voice && <VoicePlayer media={memory.voice} />}
      </View>
    </Card>
  );
}
