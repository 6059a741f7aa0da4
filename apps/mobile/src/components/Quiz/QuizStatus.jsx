import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Hourglass from "lucide-react-native/icons/hourglass";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { QuizIntro } from "#components/Quiz/QuizIntro";
import { Card } from "#components/ui/Card";
import { EmptyState } from "#components/ui/EmptyState";
import { ListRow } from "#components/ui/ListRow";
import { useCouple } from "#hooks/useCouple";
import { formatDate } from "#utils/format";

function StatusCard(props) {
  return (
    <Card>
      <ListRow {...props} />
    </Card>
  );
}

function WaitingStatus({ quiz, isRetake }) {
  const { partner } = useCouple();
  const title = "Your part is done";
  // Both have submitted here only while the viewer's submission is still queued.
  const message = quiz.partnerSubmitted
    ? "Your result opens as soon as your answers are sent."
    : `Your result opens for you both once ${partner.name} has finished.`;
  return isRetake ? (
    <StatusCard icon={Hourglass} title={title} subtitle={message} />
  ) : (
    <EmptyState icon={Hourglass} title={title} message={message} />
  );
}

/** Fills the screen before the first result, and is one row above a result. */
export function QuizStatus({ quiz, isRetake }) {
  if (quiz.state === "finished") {
    return (
      <StatusCard
        icon={CalendarClock}
        title={`Retake from ${formatDate(quiz.retakeOn)}`}
        subtitle="Then you’ll see what has changed."
      />
    );
  }
  if (quiz.state === "waiting")
    return <WaitingStatus quiz={quiz} isRetake={isRetake} />;
  if (!isRetake) return <QuizIntro quiz={quiz} />;
  return (
    <StatusCard
      icon={RefreshCw}
      title="Ready for a retake"
      subtitle="Answer again and see what has changed."
    />
  );
}
