import { FREE_WRITING_QUESTION_ID } from "@twomorrow/rules";
import { FlagButton } from "#components/QuestionCard/FlagButton";
import { QuestionOrigin } from "#components/QuestionCard/QuestionOrigin";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";

export function QuestionHeading({ day, isToday }) {
  const { question } = day;
  const isFlaggable = question.id !== FREE_WRITING_QUESTION_ID;
  return (
    <Section
      title={isToday ? "Today’s question" : "The question"}
      action={isFlaggable && <FlagButton day={day} />}
      className="gap-1"
    >
      <Text variant="heading" aria-live="polite">
        {question.text}
      </Text>
      <QuestionOrigin question={question} />
    </Section>
  );
}
