import Clock from "lucide-react-native/icons/clock";
import Repeat from "lucide-react-native/icons/repeat";
import Users from "lucide-react-native/icons/users";
import { View } from "react-native";
import { OccurrenceActions } from "#components/Calendar/OccurrenceActions";
import { Icon } from "#components/ui/Icon";
import { Sheet } from "#components/ui/Sheet";
import { Text } from "#components/ui/Text";
import { useEventOwner } from "#hooks/useEventOwners";
import { useLocalDate } from "#hooks/useNow";
import { useTw } from "#hooks/useTw";
import { formatOccurrence, formatRoutine } from "#utils/calendar/eventText";

function Detail({ icon, text }) {
  const tw = useTw();
  return (
    <View style={tw("flex-row items-center gap-2.5")}>
      <Icon icon={icon} color="muted" size={18} />
      <Text className="flex-1">{text}</Text>
    </View>
  );
}

export function OccurrenceSheet({ occurrence, onClose }) {
  const tw = useTw();
  const today = useLocalDate();
  const { event } = occurrence;
  const owner = useEventOwner(event);
  const traits = [
    owner.label,
    event.imported && "Imported",
    !event.busy && "Counts as free time",
  ];

  return (
    <Sheet visible title={event.title} onClose={onClose}>
      <View style={tw("gap-2")}>
        <Detail icon={Clock} text={formatOccurrence(occurrence, today)} />
        {event.rrule && <Detail icon={Repeat} text={formatRoutine(event)} />}
        <Detail icon={Users} text={traits.filter(Boolean).join(" · ")} />
      </View>
      {Boolean(event.note) && (
        <View style={tw("rounded-field bg-soft p-3")}>
          <Text selectable>{event.note}</Text>
        </View>
      )}
      <View style={tw("mt-1 gap-2 border-t border-line pt-3")}>
        <OccurrenceActions occurrence={occurrence} onDone={onClose} />
      </View>
    </Sheet>
  );
}
