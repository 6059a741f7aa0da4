import { addDays } from "@twomorrow/rules";
import { pickQuestion } from "#api/questions/picker";
import { QUESTIONS } from "#api/questions/questionBank";
import { createRandom } from "./random.js";

export const PICK_DATE = "2027-03-10";

/** The PickerContext of a free couple with no choices or history, a year after pairing. */
export function buildContext(overrides) {
  return {
    date: PICK_DATE,
    pairedOn: addDays(PICK_DATE, -365),
    premium: false,
    shownDates: new Map(),
    flags: [],
    avoidedTopics: [],
    mood: null,
    signals: [],
    ownQuestions: [],
    ...overrides,
  };
}

/** The fraction of 600 independent picks from the real bank that satisfy `predicate`. */
export function measureShare(contextOverrides, predicate) {
  const context = buildContext(contextOverrides);
  const random = createRandom();
  const picks = Array.from({ length: 600 }, () =>
    pickQuestion(QUESTIONS, context, random),
  );
  return picks.filter(predicate).length / picks.length;
}
