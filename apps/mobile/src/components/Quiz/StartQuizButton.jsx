import { useNavigation } from "@react-navigation/native";
import { Button } from "#components/ui/Button";

function getLabel(quiz, isRetake) {
  if (Object.keys(quiz.myAnswers).length > 0) return "Continue the quiz";
  return isRetake ? "Retake the quiz" : "Start the quiz";
}

export function StartQuizButton({ quiz, isRetake }) {
  const navigation = useNavigation();
  return (
    <Button
      label={getLabel(quiz, isRetake)}
      onPress={() => navigation.navigate("QuizStatements")}
    />
  );
}
