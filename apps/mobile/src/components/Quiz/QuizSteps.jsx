import CheckCheck from "lucide-react-native/icons/check-check";
import { View } from "react-native";
import { AgreementScale } from "#components/Quiz/AgreementScale";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { EmptyState } from "#components/ui/EmptyState";
import { ProgressBar } from "#components/ui/ProgressBar";
import { Reveal } from "#components/ui/Reveal";
import { Screen } from "#components/ui/Screen";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useQuizActions } from "#hooks/useQuiz";
import { useQuizSteps } from "#hooks/useQuizSteps";
import { useTw } from "#hooks/useTw";

export function QuizSteps({ quiz }) {
  const tw = useTw();
  const { partner } = useCouple();
  const { submitQuiz } = useQuizActions();
  const { index, statement, canMoveForward, moveBy, answerStatement } =
    useQuizSteps(quiz);
  const statementCount = quiz.statements.length;

  const footer = (
    <View style={tw("flex-row gap-3")}>
      <Button
        label="Previous"
        variant="soft"
        className="flex-1 border border-line bg-card"
        disabled={index === 0}
        onPress={() => moveBy(-1)}
      />
      {statement ? (
        <Button
          label="Next"
          variant="soft"
          className="flex-1 border border-line bg-card"
          disabled={!canMoveForward}
          onPress={() => moveBy(1)}
        />
      ) : (
        <Button label="Finish" className="flex-1" onPress={submitQuiz} />
      )}
    </View>
  );

  return (
    <Screen
      title={statement ? `${index + 1} of ${statementCount}` : "Your quiz"}
      back
      header={
        <ProgressBar label="Quiz progress" value={index / statementCount} />
      }
      footer={footer}
    >
      {statement ? (
        <Reveal key={statement.id}>
          <Card>
            <Text variant="label" numberOfLines={1}>
              You, speaking to {partner.name}
            </Text>
            <Text
              variant="heading"
              role="heading"
              aria-live="polite"
              className="-mt-1 min-h-21"
            >
              {statement.text}
            </Text>
            <AgreementScale
              value={quiz.myAnswers[statement.id]}
              onChange={answerStatement}
            />
          </Card>
        </Reveal>
      ) : (
        <EmptyState
          icon={CheckCheck}
          title={`That’s all ${statementCount}`}
          message="You can still go back and change any of them. Once you finish, they’re locked in."
        />
      )}
    </Screen>
  );
}
