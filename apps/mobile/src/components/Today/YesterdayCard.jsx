import { useNavigation } from "@react-navigation/native";
import Hourglass from "lucide-react-native/icons/hourglass";
import LockOpen from "lucide-react-native/icons/lock-open";
import PenLine from "lucide-react-native/icons/pen-line";
import { Card } from "#components/ui/Card";
import { ListRow } from "#components/ui/ListRow";
import { Section } from "#components/ui/Section";
import { useCouple } from "#hooks/useCouple";
import { useUnfinishedYesterday } from "#hooks/useUnfinishedYesterday";
import { formatTime } from "#utils/format";

function getRowProps({ day, status }, partnerName) {
  switch (status) {
    case "revealable":
      return {
        icon: LockOpen,
        subtitle: `${partnerName} answered too. It’s unlocked.`,
      };
    case "onTime":
      return {
        icon: Hourglass,
        subtitle: `Counts for your streak until ${formatTime(day.deadline)}`,
      };
    default:
      return { icon: PenLine, subtitle: "The answer you started is saved" };
  }
}

export function YesterdayCard({ today }) {
  const navigation = useNavigation();
  const { partner } = useCouple();
  const yesterday = useUnfinishedYesterday(today);
  if (!yesterday) return null;
  return (
    <Card className="py-3">
      <Section title="Yesterday’s question" className="gap-1.5">
        <ListRow
          title={yesterday.day.question.text}
          onPress={() => navigation.navigate("Day", { day: yesterday.day })}
          {...getRowProps(yesterday, partner.name)}
        />
      </Section>
    </Card>
  );
}
