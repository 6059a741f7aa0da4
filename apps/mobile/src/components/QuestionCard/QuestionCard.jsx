import { View } from "react-native";
import { AnswerActions } from "#components/QuestionCard/AnswerActions";
import { AnswerBubble } from "#components/QuestionCard/AnswerBubble";
import { AnswerForm } from "#components/QuestionCard/AnswerForm";
import { LockedAnswer } from "#components/QuestionCard/LockedAnswer";
import { QuestionHeading } from "#components/QuestionCard/QuestionHeading";
import { UnlockedAnswers } from "#components/QuestionCard/UnlockedAnswers";
import { UnsentEdit } from "#components/QuestionCard/UnsentEdit";
import { Card } from "#components/ui/Card";
import {
  useAnswerDraft,
  useRefusedAnswerRecovery,
} from "#hooks/useAnswerDraft";
import { useDayWithPendingWrites } from "#hooks/useDayWrites";
import { useMe } from "#hooks/useMe";
import { useReveal } from "#hooks/useReveal";
import { useTw } from "#hooks/useTw";

function LockedAnswers({ day, isEditing, isServerUnreachable }) {
  const me = useMe();
  return (
    <>
      {isEditing ? (
        <AnswerForm day={day} />
      ) : (
        <AnswerBubble author={me} text={day.myAnswer.text} />
      )}
      <LockedAnswer day={day} isServerUnreachable={isServerUnreachable} />
    </>
  );
}

/** One day's question in each of its states. Give it `key={day.id}`. */
export function QuestionCard({ day: storedDay, isToday, isServerUnreachable }) {
  const tw = useTw();
  const day = useDayWithPendingWrites(storedDay);
  const [draft] = useAnswerDraft(day.date);
  const isRevealing = useReveal(day);
  useRefusedAnswerRecovery(day);
  const isEditing = draft !== null || !day.myAnswer;

  return (
    <Card role="group" aria-label="Daily question" className="gap-2.5 pt-3.5">
      <QuestionHeading day={day} isToday={isToday} />
      <View style={tw("gap-2")}>
        {day.state === "unlocked" ? (
          <>
            <UnlockedAnswers day={day} isRevealing={isRevealing} />
            <UnsentEdit day={day} />
          </>
        ) : (
          <LockedAnswers
            day={day}
            isEditing={isEditing}
            isServerUnreachable={isServerUnreachable}
          />
        )}
      </View>
      <AnswerActions day={day} isToday={isToday} isEditing={isEditing} />
    </Card>
  );
}
