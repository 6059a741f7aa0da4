import Repeat from "lucide-react-native/icons/repeat";
import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useEventOwner } from "#hooks/useEventOwners";
import { useTw } from "#hooks/useTw";
import { formatTimesOnDate } from "#utils/calendar/eventText";

export function OccurrenceRow({ occurrence, date, onPress }) {
  const tw = useTw();
  const { event } = occurrence;
  const owner = useEventOwner(event);
  const times = formatTimesOnDate(occurrence, date);

  return (
    <Touchable
      aria-label={`${event.title}, ${times}, ${owner.label}`}
      onPress={onPress}
      className="flex-row items-center gap-3"
    >
      <View style={tw("w-1 self-stretch rounded-full", `bg-${owner.color}`)} />
      <View style={tw("flex-1")}>
        <Text variant="strong" numberOfLines={2}>
          {event.title}
        </Text>
        <View style={tw("flex-row items-center gap-1.5")}>
          <Text variant="caption" className="shrink">
            {times}
          </Text>
          {event.rrule && <Icon icon={Repeat} color="muted" size={13} />}
        </View>
      </View>
      <View style={tw("flex-row pl-2")}>
        {owner.members.map(({ id, avatar }) => (
          <View key={id} style={tw("-ml-2")}>
            <AvatarBadge avatar={avatar} size={32} />
          </View>
        ))}
      </View>
    </Touchable>
  );
}
