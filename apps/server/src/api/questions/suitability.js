import { hasAvoidedTopic } from "@twomorrow/rules";

const MAX_LOW_MOOD = 2;

/**
 * The hard filters that follow from the partners' private choices. They also apply to an issued
 * question until somebody answers it.
 */
export function isSuitable(question, { flags, avoidedTopics, mood }) {
  const isFlagged = flags.some((flag) => flag.question.id === question.id);
  const isMoodLow = mood !== null && mood <= MAX_LOW_MOOD;
  return (
    !isFlagged &&
    !hasAvoidedTopic(question, avoidedTopics) &&
    !(isMoodLow && question.intensity > 1)
  );
}
