import Clock from "lucide-react-native/icons/clock";
import Lock from "lucide-react-native/icons/lock";
import Radar from "lucide-react-native/icons/radar";
import { QuizDisclaimer } from "#components/Quiz/QuizDisclaimer";
import { EmptyState } from "#components/ui/EmptyState";
import { ListRow } from "#components/ui/ListRow";
import { RowGroup } from "#components/ui/RowGroup";
import { useCouple } from "#hooks/useCouple";

export function QuizIntro({ quiz }) {
  const { partner } = useCouple();
  return (
    <>
      <EmptyState
        icon={Radar}
        title="A map of you two"
        message="See what you share, where you differ, and a few things to try."
        className="pb-3 pt-1"
      />
      <RowGroup>
        <ListRow
          icon={Clock}
          title={`${quiz.statements.length} statements, five minutes`}
          subtitle="Pause any time. Your place is kept."
        />
        <ListRow
          icon={Lock}
          title={
            quiz.partnerSubmitted
              ? `${partner.name} has finished`
              : "You each answer alone"
          }
          subtitle="Nothing shows until you’re both done."
        />
      </RowGroup>
      <QuizDisclaimer />
    </>
  );
}
