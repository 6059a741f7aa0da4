import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { MediaImage } from "#components/Media/MediaImage";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";
import { formatCount, formatDate } from "#utils/format";

function describeDay({ date, mine, partner }) {
  const photoCount = [mine, partner].filter(Boolean).length;
  const content = partner?.locked
    ? "a photo to reveal"
    : formatCount(photoCount, "photo");
  return `${formatDate(date)}, ${content}`;
}

function PhotoHalf({ photo, emptyIcon }) {
  const tw = useTw();
  return (
    <View style={tw("flex-1 items-center justify-center")}>
      {photo && <MediaImage media={photo} className="absolute inset-0" />}
      {!photo && emptyIcon && (
        <Icon icon={emptyIcon} color="accent" size={14} />
      )}
      {photo?.locked && (
        <View style={tw("rounded-full bg-scrim p-1")}>
          <Icon icon={Lock} color="white" size={10} />
        </View>
      )}
    </View>
  );
}

export function PhotoDayCell({ day, isToday, disabled, onPress }) {
  const tw = useTw();
  return (
    <Touchable
      aria-label={describeDay(day)}
      disabled={disabled}
      onPress={onPress}
      className="w-full items-center gap-px px-0.5 pt-1.5"
    >
      <View style={tw("rounded-full px-2", isToday && "bg-brand")}>
        <Text
          maxFontSizeMultiplier={1.3}
          className={[
            "font-bold text-label",
            isToday ? "text-on-brand" : "text-muted",
          ]}
        >
          {Number(day.date.slice(8))}
        </Text>
      </View>
      <View
        style={tw(
          "aspect-3/4 w-full gap-px overflow-hidden rounded-[10px] bg-soft",
        )}
      >
        <PhotoHalf
          photo={day.mine}
          emptyIcon={(isToday || day.partner?.locked) && Plus}
        />
        <PhotoHalf photo={day.partner} />
      </View>
    </Touchable>
  );
}
