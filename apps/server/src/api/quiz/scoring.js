import {
  QUIZ_MAX_ANSWER,
  QUIZ_MAX_SCORE,
  QUIZ_MIN_ANSWER,
} from "@twomorrow/rules";
import { STATEMENTS } from "#api/quiz/questionnaire";

const ANSWER_RANGE = QUIZ_MAX_ANSWER - QUIZ_MIN_ANSWER;

function computeMean(values) {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** From 0, the trait's low pole, to QUIZ_MAX_SCORE, its high pole. Neither is the better one. */
export function computeTraitScore(traitId, answers) {
  const distancesFromLowPole = STATEMENTS.filter(
    (statement) => statement.trait === traitId,
  ).map(({ id, reversed }) =>
    reversed ? QUIZ_MAX_ANSWER - answers[id] : answers[id] - QUIZ_MIN_ANSWER,
  );
  return Math.round(
    (QUIZ_MAX_SCORE * computeMean(distancesFromLowPole)) / ANSWER_RANGE,
  );
}

/** 1 for identical answers, and 0 for opposite extremes on every statement. */
export function computeCloseness(firstAnswers, secondAnswers) {
  const distances = STATEMENTS.map(({ id }) =>
    Math.abs(firstAnswers[id] - secondAnswers[id]),
  );
  return 1 - computeMean(distances) / ANSWER_RANGE;
}
