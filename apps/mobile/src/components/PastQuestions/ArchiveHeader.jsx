import Flame from "lucide-react-native/icons/flame";
import LockOpen from "lucide-react-native/icons/lock-open";
import { View } from "react-native";
import { PastDayCard } from "#components/PastQuestions/PastDayCard";
import { Card } from "#components/ui/Card";
import { Icon } from "#components/ui/Icon";
import { SegmentedControl } from "#components/ui/SegmentedControl";
import { Text } from "#components/ui/Text";
import { useArchiveSummary } from "#hooks/usePastDays";
import { useTw } from "#hooks/useTw";
import { formatCount } from "#utils/format";

const FILTER_OPTIONS = [
  { value: "all", label: "Every day" },
  { value: "unanswered", label: "Still to answer" },
];

function DayCountCard({ icon, label, dayCount }) {
  const tw = useTw();
  return (
    <Card className="flex-1 gap-0 px-3.5 py-3">
      <View style={tw("flex-row items-center gap-1.5")}>
        <Icon icon={icon} color="accent" size={18} />
        <Text variant="subheading" className="shrink">
          {dayCount === undefined ? "–" : formatCount(dayCount, "day")}
        </Text>
      </View>
      <Text variant="caption">{label}</Text>
    </Card>
  );
}

export function ArchiveHeader({ filter, onFilterChange }) {
  const tw = useTw();
  const { data: summary } = useArchiveSummary();
  return (
    <>
      <View style={tw("flex-row gap-3")}>
        <DayCountCard
          icon={LockOpen}
          label="Both answered"
          dayCount={summary?.unlockedDayCount}
        />
        <DayCountCard
          icon={Flame}
          label="Best streak"
          dayCount={summary?.bestStreak}
        />
      </View>
      {summary?.yearAgoDay && (
        <PastDayCard
          day={summary.yearAgoDay}
          title="A year ago today"
          className="border-accent"
        />
      )}
      <SegmentedControl
        label="Days to show"
        options={FILTER_OPTIONS}
        value={filter}
        onChange={onFilterChange}
      />
    </>
  );
}
