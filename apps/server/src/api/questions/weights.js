import { countDaysBetween } from "@twomorrow/rules";

// Only a few percent of the bank has each tag. A brief experience gets a larger weight, so that it
// shows before it ends; a lasting one gets a smaller weight, so that its questions last.
const ACTIVE_SIGNAL_WEIGHTS = {
  "trip-ahead": 15,
  "trip-ended": 30,
  countdown: 12,
  birthday: 30,
  memory: 8,
  goal: 3,
  quick: 12,
};
export const SIGNAL_TAGS = Object.keys(ACTIVE_SIGNAL_WEIGHTS);

// Reserves most of a signal's questions for when it is active.
const INACTIVE_SIGNAL_WEIGHT = 0.2;
const FLAGGED_TOPIC_WEIGHT = 0.3;
const TOPIC_FLAG_REASONS = ["not_for_us", "repetitive"];
// The number of days after pairing at which each intensity reaches its full weight.
const RAMP_DAY_COUNTS = { 1: 1, 2: 21, 3: 42 };

function getIntensityWeight({ intensity }, dayNumber) {
  return Math.min(1, dayNumber / RAMP_DAY_COUNTS[intensity]) ** 2;
}

function getSignalWeight(question, signals) {
  const signal = findActiveSignal(question, signals);
  if (signal) return ACTIVE_SIGNAL_WEIGHTS[signal];
  const hasSignalTag = question.tags.some((tag) => SIGNAL_TAGS.includes(tag));
  return hasSignalTag ? INACTIVE_SIGNAL_WEIGHT : 1;
}

function getTopicWeight({ tags }, flaggedTags) {
  const flagCount = flaggedTags.filter((tag) => tags.includes(tag)).length;
  return FLAGGED_TOPIC_WEIGHT ** flagCount;
}

/** The current experience that `question` is about, or null. */
export function findActiveSignal(question, signals) {
  return question.tags.find((tag) => signals.includes(tag)) ?? null;
}

/** The relative probability of each of `questions`; an everyday question has weight 1. */
export function computeWeights(questions, { date, pairedOn, flags, signals }) {
  const dayNumber = countDaysBetween(pairedOn, date) + 1;
  const flaggedTags = flags
    .filter((flag) => TOPIC_FLAG_REASONS.includes(flag.reason))
    .flatMap((flag) => flag.question.tags);
  return questions.map(
    (question) =>
      getIntensityWeight(question, dayNumber) *
      getSignalWeight(question, signals) *
      getTopicWeight(question, flaggedTags),
  );
}
