import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import DoorClosed from "lucide-react-native/icons/door-closed";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { DangerFooter } from "#components/Settings/DangerFooter";
import { ExportOffer } from "#components/Settings/ExportOffer";
import { FactList } from "#components/Settings/FactList";
import { Screen } from "#components/ui/Screen";
import { useCouple } from "#hooks/useCouple";
import { useUnpair } from "#hooks/useUnpair";

const CONSEQUENCES = [
  {
    icon: DoorClosed,
    title: "Straight away",
    text: "Neither of you can open your answers, photos, memories or plans. You each keep your own account.",
  },
  {
    icon: CalendarClock,
    title: "For 30 days",
    text: "You can each export only what you wrote and uploaded yourself.",
  },
  {
    icon: RotateCcw,
    title: "If you change your minds",
    text: "Pair with each other again within those 30 days, and everything comes back. A new partner sees none of it.",
  },
  {
    icon: CalendarX,
    title: "After 30 days",
    text: "Everything you shared is deleted for good.",
  },
];

export default function UnpairScreen() {
  const { partner } = useCouple();
  const { unpairCouple, isPending, error } = useUnpair(partner.name);
  return (
    <Screen
      back
      title="Unpair"
      footer={
        <DangerFooter
          label="Unpair us"
          error={error}
          loading={isPending}
          onPress={unpairCouple}
        />
      }
    >
      <ExportOffer />
      <FactList title="What happens" facts={CONSEQUENCES} />
    </Screen>
  );
}
