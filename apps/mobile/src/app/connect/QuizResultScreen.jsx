import { QuizResult } from "#components/QuizResult/QuizResult";
import { Screen } from "#components/ui/Screen";
import { useQuizResults } from "#hooks/useQuiz";

export default function QuizResultScreen({ route }) {
  const result = useQuizResults().items.find(
    ({ id }) => id === route.params.id,
  );
  return (
    <Screen title="Quiz result" back>
      {result && <QuizResult result={result} />}
    </Screen>
  );
}
