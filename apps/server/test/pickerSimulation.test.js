import {
  addDays,
  countDaysBetween,
  FLAG_REASONS,
  FREE_WRITING_QUESTION_ID,
  TOPICS,
} from "@twomorrow/rules";
import fc from "fast-check";
import { expect, test } from "vitest";
import { pickQuestion } from "#api/questions/picker";
import { QUESTIONS } from "#api/questions/questionBank";
import { SIGNAL_TAGS } from "#api/questions/weights";
import { buildContext, measureShare, PICK_DATE } from "./support/picker.js";
import { createRandom } from "./support/random.js";

const YEAR_DAY_COUNT = 365;
const seedArbitrary = fc.integer({ min: 1, max: 2 ** 31 - 2 });

const coupleArbitrary = fc.record({
  seed: seedArbitrary,
  premium: fc.boolean(),
  avoidedTopics: fc.subarray(TOPICS),
  lowMoodRate: fc.constantFrom(0, 0.1, 0.5, 1),
  flagRate: fc.constantFrom(0, 0.01, 0.05),
  signalRate: fc.constantFrom(0, 0.05, 0.5),
});

/** Picks `dayCount` consecutive days. Each rate is the daily probability of its event. */
function simulateDays(couple, dayCount) {
  const {
    seed,
    lowMoodRate = 0,
    flagRate = 0,
    signalRate = 0,
    ...choices
  } = couple;
  const random = createRandom(seed);
  const context = buildContext({ pairedOn: PICK_DATE, ...choices });

  return Array.from({ length: dayCount }, (_, index) => {
    const date = addDays(PICK_DATE, index);
    const mood = random() < lowMoodRate ? 2 : null;
    const signals = SIGNAL_TAGS.filter(() => random() < signalRate);
    const question = pickQuestion(
      QUESTIONS,
      { ...context, date, mood, signals },
      random,
    );
    const isFlagged = random() < flagRate;
    context.shownDates.set(question.id, date);
    if (isFlagged) {
      const reason = FLAG_REASONS[index % FLAG_REASONS.length];
      context.flags.push({ question, reason, flaggedOn: date });
    }
    return { date, mood, question, isFlagged };
  });
}

function listViolations(day, earlierDays, couple) {
  const { date, mood, question } = day;
  if (question.id === FREE_WRITING_QUESTION_ID) return [];
  const lastShownDay = earlierDays.findLast(
    (other) => other.question === question,
  );
  return [
    lastShownDay &&
      countDaysBetween(lastShownDay.date, date) <= 180 &&
      "repeat",
    lastShownDay?.isFlagged && "flag",
    couple.avoidedTopics.some((topic) => question.tags.includes(topic)) &&
      "topic",
    question.premium && !couple.premium && "premium",
    mood !== null && question.intensity > 1 && "mood",
  ]
    .filter(Boolean)
    .map((filterName) => `${date} ${question.id}: ${filterName}`);
}

test("no hard filter is broken in three years, for any kind of couple", () => {
  fc.assert(
    fc.property(coupleArbitrary, (couple) => {
      const days = simulateDays(couple, 3 * YEAR_DAY_COUNT);

      const violations = days.flatMap((day, index) =>
        listViolations(day, days.slice(0, index), couple),
      );

      expect(violations).toEqual([]);
    }),
    { numRuns: 24 },
  );
});

test("a free couple with no filters sees no repeat in two years", () => {
  fc.assert(
    fc.property(seedArbitrary, (seed) => {
      const days = simulateDays({ seed }, 2 * YEAR_DAY_COUNT + 1);

      expect(new Set(days.map(({ question }) => question.id)).size).toBe(
        days.length,
      );
    }),
    { numRuns: 5 },
  );
});

test("three years of low mood with three avoided topics never exhaust the bank", () => {
  const couple = {
    lowMoodRate: 1,
    avoidedTopics: ["food", "childhood", "work"],
  };

  const days = simulateDays(couple, 3 * YEAR_DAY_COUNT);

  expect(days.map(({ question }) => question.id)).not.toContain(
    FREE_WRITING_QUESTION_ID,
  );
});

test.each(SIGNAL_TAGS)(
  "the %s signal multiplies its share of the questions",
  (signal) => {
    const hasTag = ({ tags }) => tags.includes(signal);

    const activeShare = measureShare({ signals: [signal] }, hasTag);

    expect(activeShare).toBeGreaterThan(0.04);
    expect(activeShare).toBeGreaterThan(4 * measureShare({}, hasTag));
  },
);
