import { useNavigation } from "@react-navigation/native";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { GapCard } from "#components/Ideas/GapCard";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { Text } from "#components/ui/Text";
import { useIdeas } from "#hooks/useIdeas";
import { useLocalDate } from "#hooks/useNow";
import { formatDateTime } from "#utils/format";
import { playSuccessHaptic } from "#utils/haptics";
import { showErrorToast, showUndoToast } from "#utils/toasts";

export function IdeasPane() {
  const navigation = useNavigation();
  const today = useLocalDate();
  const { query, gaps, planIdea } = useIdeas();

  async function handlePlan(gap, idea) {
    try {
      const undoPlan = await planIdea(gap, idea);
      playSuccessHaptic();
      showUndoToast(`Planned for ${formatDateTime(idea.start)}`, undoPlan);
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <PagedList
      query={query}
      items={gaps}
      renderItem={({ item: gap }) => (
        <GapCard
          gap={gap}
          today={today}
          onPlan={(idea) => handlePlan(gap, idea)}
        />
      )}
      header={
        gaps?.length > 0 ? (
          <Text variant="caption" className="px-1">
            {query.data.distance
              ? "You’re apart, but both awake and free at these times, shown on your clock."
              : "You’re both free at these times in the next two weeks."}
          </Text>
        ) : null
      }
      empty={
        <EmptyState
          icon={Lightbulb}
          title="A full two weeks"
          message="Ideas appear when you’re both free for two hours or more."
          actionLabel="Open the calendar"
          onAction={() => navigation.setParams({ segment: "events" })}
        />
      }
    />
  );
}
