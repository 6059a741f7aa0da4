import Radar from "lucide-react-native/icons/radar";
import { Card } from "#components/ui/Card";
import { RouteRow } from "#components/ui/RouteRow";
import { useCouple } from "#hooks/useCouple";
import { useLocalDate } from "#hooks/useNow";
import { useQuiz, useQuizResults } from "#hooks/useQuiz";
import { formatDayMonth } from "#utils/format";

function describeProgress(quiz, { partnerName, today, isRetake }) {
  if (!quiz) return "A map of you two";
  if (quiz.state === "finished")
    return `Retake from ${formatDayMonth(quiz.retakeOn, today)}`;
  if (quiz.state === "waiting") return "Your part is done";
  const answerCount = Object.keys(quiz.myAnswers).length;
  if (answerCount > 0)
    return `${answerCount} of ${quiz.statements.length} answered`;
  if (quiz.partnerSubmitted) return `${partnerName} has finished. Your turn.`;
  return isRetake ? "Ready for a retake" : "Five minutes each";
}

export function QuizCard() {
  const { partner } = useCouple();
  const today = useLocalDate();
  const { data: quiz } = useQuiz();
  const isRetake = useQuizResults().items.length > 0;
  return (
    <Card>
      <RouteRow
        route="Quiz"
        icon={Radar}
        title="Your quiz"
        subtitle={describeProgress(quiz, {
          partnerName: partner.name,
          today,
          isRetake,
        })}
      />
    </Card>
  );
}
