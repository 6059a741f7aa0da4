import { addDays, FREE_WRITING_QUESTION_ID } from "@twomorrow/rules";
import { describe, expect, test } from "vitest";
import { pickPremiumQuestion, pickQuestion } from "#api/questions/picker";
import { QUESTIONS, QUESTIONS_BY_ID } from "#api/questions/questionBank";
import { buildContext, measureShare, PICK_DATE } from "./support/picker.js";
import { createRandom } from "./support/random.js";

const QUESTION = { id: "money", tags: ["money"], intensity: 2, premium: false };
const OWN_QUESTION = { id: "own", tags: [], intensity: 2, isOwn: true };

function pickId(bank, overrides) {
  return pickQuestion(bank, buildContext(overrides), createRandom()).id;
}

function buildShownDates(ageInDays) {
  return new Map([[QUESTION.id, addDays(PICK_DATE, -ageInDays)]]);
}

function buildFlags(question, reason, ageInDays = 0) {
  return [{ question, reason, flaggedOn: addDays(PICK_DATE, -ageInDays) }];
}

describe("the hard filters", () => {
  test.each([
    ["shown 180 days ago", { shownDates: buildShownDates(180) }],
    ["flagged years ago", { flags: buildFlags(QUESTION, "repetitive", 900) }],
    ["on an avoided topic", { avoidedTopics: ["money"] }],
    ["too deep for a mood of 2", { mood: 2 }],
  ])("give a free-writing card rather than a question %s", (_name, context) => {
    expect(pickId([QUESTION], context)).toBe(FREE_WRITING_QUESTION_ID);
  });

  test.each([
    ["shown 181 days ago", { shownDates: buildShownDates(181) }],
    ["on another topic", { avoidedTopics: ["work"] }],
    ["of intensity 2 at a mood of 3", { mood: 3 }],
  ])("allow a question %s", (_name, context) => {
    expect(pickId([QUESTION], context)).toBe(QUESTION.id);
  });

  test.each([
    [false, FREE_WRITING_QUESTION_ID],
    [true, QUESTION.id],
  ])("with premium %s, turn a premium bank into %s", (premium, expectedId) => {
    expect(pickId([{ ...QUESTION, premium: true }], { premium })).toBe(
      expectedId,
    );
  });
});

test("an unseen question comes before any repeat", () => {
  const [unseenQuestion, ...others] = QUESTIONS;
  const shownDates = new Map(others.map(({ id }) => [id, "2020-01-01"]));

  expect(pickId(QUESTIONS, { shownDates })).toBe(unseenQuestion.id);
});

describe("a too_intimate flag", () => {
  const deepQuestion = QUESTIONS.find(({ intensity }) => intensity === 3);

  function measureDeepShare(ageInDays) {
    const flags = buildFlags(deepQuestion, "too_intimate", ageInDays);
    return measureShare({ flags }, ({ intensity }) => intensity === 3);
  }

  test("lowers the intensity for 30 days", () => {
    expect(measureDeepShare(30)).toBe(0);
  });

  test("no longer lowers it on day 31", () => {
    expect(measureDeepShare(31)).toBeGreaterThan(0.04);
  });
});

test.each(["not_for_us", "repetitive"])(
  "a %s flag makes its topic rarer",
  (reason) => {
    const flags = buildFlags(QUESTIONS_BY_ID.get("food-001"), reason);
    const isAboutFood = ({ tags }) => tags.includes("food");

    const ratio =
      measureShare({ flags }, isAboutFood) / measureShare({}, isAboutFood);

    expect(ratio).toBeGreaterThan(0);
    expect(ratio).toBeLessThan(0.6);
  },
);

test("intensity rises over the first weeks", () => {
  const [firstDay, secondWeek, seventhWeek] = [0, 10, 45].map((ageInDays) =>
    measureShare(
      { pairedOn: addDays(PICK_DATE, -ageInDays) },
      ({ intensity }) => intensity > 1,
    ),
  );

  expect(firstDay).toBeLessThan(0.01);
  expect(secondWeek).toBeGreaterThan(0.05);
  expect(seventhWeek).toBeGreaterThan(2 * secondWeek);
});

describe("a partner's own question", () => {
  function measureOwnShare(context) {
    return measureShare(
      { ownQuestions: [OWN_QUESTION], ...context },
      ({ isOwn }) => isOwn,
    );
  }

  test("arrives on about half of the days", () => {
    expect(measureOwnShare()).toBeCloseTo(0.5, 1);
  });

  test("waits out a low mood", () => {
    expect(measureOwnShare({ mood: 2 })).toBe(0);
  });

  test("is banned by a flag", () => {
    expect(
      measureOwnShare({ flags: buildFlags(OWN_QUESTION, "not_for_us") }),
    ).toBe(0);
  });
});

test("going deeper still finds a question at a low mood, so it cannot reveal one", () => {
  const context = buildContext({ premium: true, mood: 1 });

  expect(pickPremiumQuestion(QUESTIONS, context, createRandom())).toMatchObject(
    {
      premium: true,
      intensity: 1,
    },
  );
});
