import History from "lucide-react-native/icons/history";
import { QuizStatus } from "#components/Quiz/QuizStatus";
import { StartQuizButton } from "#components/Quiz/StartQuizButton";
import { QuizResult } from "#components/QuizResult/QuizResult";
import { IconButton } from "#components/ui/IconButton";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Screen } from "#components/ui/Screen";
import { useQuiz, useQuizResults } from "#hooks/useQuiz";

export default function QuizScreen({ navigation }) {
  const quizQuery = useQuiz();
  const resultQuery = useQuizResults();
  const hasResult = resultQuery.items.length > 0;
  return (
    <Screen
      title="Your quiz"
      back
      refreshing={quizQuery.isRefetching}
      actions={
        hasResult && (
          <IconButton
            icon={History}
            label="Quiz history"
            onPress={() => navigation.navigate("QuizHistory")}
          />
        )
      }
      footer={
        quizQuery.data?.state === "open" && (
          <StartQuizButton quiz={quizQuery.data} isRetake={hasResult} />
        )
      }
    >
      <QueryBoundary query={quizQuery}>
        {(quiz) => (
          <>
            {/* Only the results tell an open first quiz from an open retake. */}
            {(resultQuery.data || quiz.state !== "open") && (
              <QuizStatus quiz={quiz} isRetake={hasResult} />
            )}
            {(hasResult || quiz.state !== "waiting") && (
              <QueryBoundary query={resultQuery}>
                {([result]) => result && <QuizResult result={result} />}
              </QueryBoundary>
            )}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
