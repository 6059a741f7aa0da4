export const HARMONY_ANSWER_WEIGHT = 60;
export const HARMONY_MATCH_WEIGHT = 40;
export const HUG_MIN_HARMONY = 70;
export const HUG_MIN_STREAK = 3;

const DEFAULT_MATCH_RATE = 0.5;
const LONG_STREAK = 100;

/** The mean of the round match rate and `quizCloseness` (0 to 1, or null), of those that exist. */
export function computeMatchRate({
  finishedRoundCount,
  matchedRoundCount,
  quizCloseness,
}) {
  if (finishedRoundCount === 0) return quizCloseness ?? DEFAULT_MATCH_RATE;
  const roundRate = matchedRoundCount / finishedRoundCount;
  return quizCloseness === null ? roundRate : (roundRate + quizCloseness) / 2;
}

/** Both rates are 0 to 1. The two point values always sum to `harmony`. */
export function computeHarmony({ answerRate, matchRate }) {
  const exactAnswerPoints = HARMONY_ANSWER_WEIGHT * answerRate;
  const harmony = Math.round(
    exactAnswerPoints + HARMONY_MATCH_WEIGHT * matchRate,
  );
  const answerPoints = Math.round(exactAnswerPoints);
  return { harmony, answerPoints, matchPoints: harmony - answerPoints };
}

/** `harmony` is null before the first unlock. */
export function isHugging({ harmony, streak }) {
  return harmony >= HUG_MIN_HARMONY && streak >= HUG_MIN_STREAK;
}

export function getCoupleStatus({ harmony, streak }) {
  if (harmony === null) return "Just beginning";
  if (isHugging({ harmony, streak })) {
    return streak >= LONG_STREAK ? "Two of a kind" : "In step";
  }
  if (harmony >= HUG_MIN_HARMONY) return "Warm and close";
  if (streak >= HUG_MIN_STREAK) return "Growing closer";
  return streak > 0 ? "Finding your rhythm" : "A fresh page";
}
