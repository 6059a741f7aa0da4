import {
  computeHarmony,
  computeMatchRate,
  getCoupleStatus,
  isHugging,
} from "@twomorrow/rules";
import fc from "fast-check";
import { expect, test } from "vitest";

const rate = fc.double({ min: 0, max: 1, noNaN: true });

test.each([
  ["neither rounds nor a quiz", 0, 0, null, 0.5],
  ["rounds alone", 4, 3, null, 0.75],
  ["a quiz alone", 0, 0, 0.9, 0.9],
  ["a quiz of closeness 0 alone", 0, 0, 0, 0],
  ["rounds and a quiz", 4, 1, 0.75, 0.5],
])(
  "the match rate with %s",
  (_name, finishedRoundCount, matchedRoundCount, quizCloseness, expected) => {
    expect(
      computeMatchRate({
        finishedRoundCount,
        matchedRoundCount,
        quizCloseness,
      }),
    ).toBe(expected);
  },
);

test("harmony rounds the sum, not its parts", () => {
  expect(computeHarmony({ answerRate: 6 / 7, matchRate: 1 / 3 }).harmony).toBe(
    65,
  );
});

test("the parts of harmony stay within their weights", () => {
  fc.assert(
    fc.property(rate, rate, (answerRate, matchRate) => {
      const { answerPoints, matchPoints } = computeHarmony({
        answerRate,
        matchRate,
      });
      expect(Math.min(answerPoints, matchPoints)).toBeGreaterThanOrEqual(0);
      expect(answerPoints).toBeLessThanOrEqual(60);
      expect(matchPoints).toBeLessThanOrEqual(40);
    }),
  );
});

test.each([
  [70, 3, true],
  [69, 3, false],
  [70, 2, false],
  [null, 0, false],
])("harmony %s with streak %i hugs: %s", (harmony, streak, expected) => {
  expect(isHugging({ harmony, streak })).toBe(expected);
});

test.each([
  [null, 0, "Just beginning"],
  [20, 0, "A fresh page"],
  [64, 2, "Finding your rhythm"],
  [64, 3, "Growing closer"],
  [80, 1, "Warm and close"],
  [86, 31, "In step"],
  [86, 100, "Two of a kind"],
])("harmony %s with streak %i reads “%s”", (harmony, streak, expected) => {
  expect(getCoupleStatus({ harmony, streak })).toBe(expected);
});
