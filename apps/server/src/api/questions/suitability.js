import { hasAvoidedTopic } from "@twomorrow/rules";

const MAX_LOW_MOOD = 2;

/**
 * Returns the predicate for the hard filters that follow from the partners' private choices. They
 * also apply to an issued question until somebody answers it.
 */
export function createSuitabilityFilter({ flags, avoidedTopics, mood }) {
  const flaggedIds = new Set(flags.map(({ question }) => question.id));
  const isMoodLow = mood !== null && mood <= MAX_LOW_MOOD;
  return (question) =>
    !flaggedIds.has(question.id) &&
    !hasAvoidedTopic(question, avoidedTopics) &&
    !(isMoodLow && question.intensity > 1);
}
