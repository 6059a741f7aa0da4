import { useEffect, useRef, useState } from "react";
import { useQuizActions } from "#hooks/useQuiz";
import { useServices } from "#hooks/useServices";

// Shows the choice before moving on, and keeps a double tap from answering the next statement.
const ADVANCE_DELAY_MS = 280;

/** Steps through `quiz` from its first unanswered statement. `statement` is undefined after the last. */
export function useQuizSteps({ statements, myAnswers }) {
  const { haptics } = useServices();
  const { saveAnswer } = useQuizActions();
  const firstUnansweredIndex = statements.findIndex(({ id }) => !myAnswers[id]);
  const maxIndex =
    firstUnansweredIndex === -1 ? statements.length : firstUnansweredIndex;
  const [requestedIndex, setRequestedIndex] = useState(maxIndex);
  const advanceTimer = useRef(null);
  const index = Math.min(requestedIndex, maxIndex);
  const statement = statements[index];

  useEffect(() => () => clearTimeout(advanceTimer.current), []);

  function moveBy(offset) {
    clearTimeout(advanceTimer.current);
    setRequestedIndex(index + offset);
  }

  function answerStatement(value) {
    haptics.playSelection();
    saveAnswer(statement.id, value);
    clearTimeout(advanceTimer.current);
    advanceTimer.current = setTimeout(() => moveBy(1), ADVANCE_DELAY_MS);
  }

  return {
    index,
    statement,
    canMoveForward: index < maxIndex,
    moveBy,
    answerStatement,
  };
}
