import { useEffect } from "react";
import { QuizSteps } from "#components/Quiz/QuizSteps";
import { Screen } from "#components/ui/Screen";
import { useQuiz } from "#hooks/useQuiz";

export default function QuizStatementsScreen({ navigation }) {
  const { data: quiz } = useQuiz();
  const isOpen = quiz?.state === "open";

  // A submission from this phone or another one ends the questionnaire.
  useEffect(() => {
    if (!isOpen) navigation.popTo("Quiz");
  }, [isOpen, navigation]);

  return isOpen ? <QuizSteps quiz={quiz} /> : <Screen back />;
}
