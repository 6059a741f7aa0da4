import { useNavigation } from "@react-navigation/native";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { GapCard } from "#components/Ideas/GapCard";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { Text } from "#components/ui/Text";
import { useIdeas } from "#hooks/useIdeas";
import { useLocalDate } from "#hooks/useNow";
import { useServices } from "#hooks/useServices";
import { formatDateTime } from "#utils/format";
import { showErrorToast, showUndoToast } from "#utils/toasts";

const TOGETHER_TEXTS = {
  intro: "You’re both free at these times in the next two weeks.",
  emptyTitle: "A full two weeks",
  emptyMessage: "Ideas appear when you’re both free for two hours or more.",
};
const APART_TEXTS = {
  intro: "You’re apart, but both awake and free at these times.",
  emptyTitle: "Your days just miss each other",
  emptyMessage:
    "Ideas appear when you’re both awake and free for two hours or more.",
};

export function IdeasPane() {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const today = useLocalDate();
  const { query, gaps, planIdea } = useIdeas();
  const texts = query.data?.distance ? APART_TEXTS : TOGETHER_TEXTS;

  async function handlePlan(gap, idea) {
    try {
      const undoPlan = await planIdea(gap, idea);
      haptics.playSuccess();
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
            {texts.intro}
          </Text>
        ) : null
      }
      empty={
        <EmptyState
          icon={Lightbulb}
          title={texts.emptyTitle}
          message={texts.emptyMessage}
          actionLabel="Open the calendar"
          onAction={() => navigation.setParams({ segment: "events" })}
        />
      }
    />
  );
}
