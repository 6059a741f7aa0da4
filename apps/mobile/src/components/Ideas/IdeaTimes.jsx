import Clock from "lucide-react-native/icons/clock";
import Globe from "lucide-react-native/icons/globe";
import { View } from "react-native";
import { Chip } from "#components/ui/Chip";
import { useCouple } from "#hooks/useCouple";
import { useTw } from "#hooks/useTw";
import { formatTimeRange } from "#utils/calendar/eventText";
import { formatTimeRangeAtOffset } from "#utils/partnerTime";

/** When `idea` takes place, on each partner's clock if the two differ. */
export function IdeaTimes({ idea, partnerUtcOffsetMinutes }) {
  const tw = useTw();
  const { partner } = useCouple();
  const myTimes = formatTimeRange(idea);
  const partnerTimes = formatTimeRangeAtOffset(idea, partnerUtcOffsetMinutes);
  if (partnerTimes === myTimes) return <Chip icon={Clock} label={myTimes} />;
  return (
    <View style={tw("flex-row flex-wrap gap-1.5")}>
      <Chip icon={Clock} label={`${myTimes} for you`} />
      <Chip icon={Globe} label={`${partnerTimes} for ${partner.name}`} />
    </View>
  );
}
