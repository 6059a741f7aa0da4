import { addDays } from "@twomorrow/rules";
import { FREE_WRITING_QUESTION } from "#api/questions/questionBank";
import { createSuitabilityFilter } from "#api/questions/suitability";
import { computeWeights } from "#api/questions/weights";

const REPEAT_INTERVAL_DAY_COUNT = 180;
const TOO_INTIMATE_DAY_COUNT = 30;
const MAX_INTENSITY = 3;
// Below 1, so that the author cannot infer a low mood from a day without their question.
const OWN_QUESTION_PROBABILITY = 0.5;

/**
 * Everything that decides a couple's question.
 *
 * @typedef {object} PickerContext
 * @property {string} date The day being filled.
 * @property {string} pairedOn
 * @property {boolean} premium
 * @property {Map<string, string>} shownDates The date on which each question id was last shown.
 * @property {{question: object, reason: string, flaggedOn: string}[]} flags Both partners' flags.
 * @property {string[]} avoidedTopics Both partners' topics.
 * @property {number | null} mood The lower of the recent check-ins.
 * @property {string[]} signals The tags of the couple's current experiences.
 * @property {object[]} ownQuestions The partners' queued questions, oldest first.
 */

/** The hard filters, which are never relaxed. */
function listAllowedQuestions(bank, context) {
  const cutoffDate = addDays(context.date, -REPEAT_INTERVAL_DAY_COUNT);
  const wasShownRecently = ({ id }) =>
    context.shownDates.has(id) && context.shownDates.get(id) >= cutoffDate;
  const isSuitable = createSuitabilityFilter(context);
  return bank.filter(
    (question) =>
      (context.premium || !question.premium) &&
      !wasShownRecently(question) &&
      isSuitable(question),
  );
}

/** One level below each question that was recently flagged as too intimate. */
function getIntensityLimit({ flags, date }) {
  const cutoffDate = addDays(date, -TOO_INTIMATE_DAY_COUNT);
  const limits = flags
    .filter((flag) => flag.reason === "too_intimate")
    .filter((flag) => flag.flaggedOn >= cutoffDate)
    .map((flag) => Math.max(1, flag.question.intensity - 1));
  return Math.min(MAX_INTENSITY, ...limits);
}

/** The `questions` that satisfy `predicate`, or all of them if none does. */
function preferQuestions(questions, predicate) {
  const preferredQuestions = questions.filter(predicate);
  return preferredQuestions.length > 0 ? preferredQuestions : questions;
}

function sampleByWeight(items, weights, random) {
  let remainder = random() * weights.reduce((sum, weight) => sum + weight, 0);
  for (const [index, item] of items.entries()) {
    remainder -= weights[index];
    if (remainder < 0) return item;
  }
  return items.at(-1);
}

/** Returns undefined when the hard filters leave nothing of `bank`. */
function sampleQuestion(bank, context, random) {
  const intensityLimit = getIntensityLimit(context);
  const allowed = listAllowedQuestions(bank, context);
  const withinLimit = preferQuestions(
    allowed,
    (question) => question.intensity <= intensityLimit,
  );
  const candidates = preferQuestions(
    withinLimit,
    (question) => !context.shownDates.has(question.id),
  );
  return sampleByWeight(
    candidates,
    computeWeights(candidates, context),
    random,
  );
}

/** Picks a day's question for a PickerContext. `random()` returns a number in [0, 1). */
export function pickQuestion(bank, context, random) {
  const ownQuestion = context.ownQuestions.find(
    createSuitabilityFilter(context),
  );
  if (ownQuestion && random() < OWN_QUESTION_PROBABILITY) return ownQuestion;
  return (
    sampleQuestion(bank, context, random) ??
    ownQuestion ??
    FREE_WRITING_QUESTION
  );
}

/** Returns undefined when no premium question passes the hard filters. */
export function pickPremiumQuestion(bank, context, random) {
  const premiumQuestions = bank.filter((question) => question.premium);
  return sampleQuestion(premiumQuestions, context, random);
}
