import { buildQuizAnswers } from "@twomorrow/dev/demo/games";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { describeCouple } from "#api/quiz/description";
import { STATEMENTS, TRAITS } from "#api/quiz/questionnaire";
import { computeCloseness, computeTraitScore } from "#api/quiz/scoring";

const level = fc.integer({ min: 1, max: 5 });
const anyLevels = fc.record(
  Object.fromEntries(TRAITS.map(({ id }) => [id, level])),
);
const anyAnswers = fc.record(
  Object.fromEntries(STATEMENTS.map(({ id }) => [id, level])),
);

function buildMembers(alexLevels, samLevels, alexName = "Alex") {
  return [
    { name: alexName, answers: buildQuizAnswers(alexLevels) },
    { name: "Sam", answers: buildQuizAnswers(samLevels) },
  ];
}

describe("the questionnaire", () => {
  test.each(["id", "text"])("has 30 statements with a distinct %s", (field) => {
    expect(new Set(STATEMENTS.map((statement) => statement[field])).size).toBe(
      30,
    );
  });

  test.each(TRAITS)(
    "words two of the five $id statements in reverse",
    ({ id }) => {
      const statements = STATEMENTS.filter(({ trait }) => trait === id);

      expect(statements).toHaveLength(5);
      expect(statements.filter(({ reversed }) => reversed)).toHaveLength(2);
    },
  );

  test("has a description and advice of its own for each trait and pattern", () => {
    const texts = TRAITS.flatMap(({ patterns }) =>
      Object.values(patterns),
    ).flatMap(Object.values);

    expect(new Set(texts).size).toBe(60);
  });
});

describe("scoring", () => {
  test("a reversed statement counts against its trait", () => {
    const answers = Object.fromEntries(STATEMENTS.map(({ id }) => [id, 5]));

    expect(computeTraitScore("planning", answers)).toBe(60);
  });

  test("identical answers have closeness 1", () => {
    fc.assert(
      fc.property(anyAnswers, (answers) => {
        expect(computeCloseness(answers, answers)).toBe(1);
      }),
    );
  });

  test("closeness compares answers, not trait scores", () => {
    const firstAnswers = buildQuizAnswers({ planning: [5, 1, 4, 2, 3] });
    const secondAnswers = buildQuizAnswers({ planning: [1, 5, 2, 4, 3] });

    expect(computeCloseness(firstAnswers, secondAnswers)).toBe(0.9);
  });
});

describe("describeCouple", () => {
  test.each([
    [
      "Open-hearted explorers",
      { adventure: 5, openness: 4 },
      { adventure: 5, openness: 4 },
    ],
    [
      "Tender homebodies",
      { adventure: 1, romance: 4 },
      { adventure: 1, romance: 5 },
    ],
    ["Two planners", { planning: 5 }, { planning: 4 }],
    [
      "A study in contrasts",
      { planning: 5, romance: 1 },
      { planning: 1, romance: 5 },
    ],
    ["The happy medium", {}, {}],
  ])("gives the title “%s”", (expected, alexLevels, samLevels) => {
    expect(describeCouple(buildMembers(alexLevels, samLevels)).title).toBe(
      expected,
    );
  });

  test("the summary says what is shared and where the two differ", () => {
    const members = buildMembers(
      { adventure: 5, planning: 5 },
      { adventure: 5, planning: 1 },
    );

    expect(describeCouple(members).summary).toBe(
      "What you share most is an appetite for the new. You differ most in how far ahead you like to plan.",
    );
  });

  test("the first advice is about the widest gap and gives each their part", () => {
    const members = buildMembers({ romance: 4, planning: 1 }, { planning: 5 });

    expect(describeCouple(members).advice[0]).toContain(
      "Sam fixes one thing in advance, which Alex treats as a promise",
    );
  });

  test("a name is inserted literally", () => {
    const members = buildMembers(
      { planning: 5 },
      { planning: 1 },
      "$& {lower}",
    );

    expect(describeCouple(members).descriptions.planning).toContain(
      "A plan settles $& {lower} much more",
    );
  });

  test("both partners read the same words", () => {
    fc.assert(
      fc.property(anyLevels, anyLevels, (alexLevels, samLevels) => {
        const members = buildMembers(alexLevels, samLevels);
        expect(describeCouple(members.toReversed())).toEqual(
          describeCouple(members),
        );
      }),
    );
  });

  test("every result has three pieces of advice and no placeholder", () => {
    fc.assert(
      fc.property(anyLevels, anyLevels, (alexLevels, samLevels) => {
        const result = describeCouple(buildMembers(alexLevels, samLevels));
        expect(result.advice).toHaveLength(3);
        expect(JSON.stringify(result)).not.toMatch(/\{\w+\}|undefined/);
      }),
    );
  });
});
