import fc from "fast-check";
import { expect, test } from "vitest";
import {
  addDays,
  countDaysBetween,
  isAdult,
  isCalendarDate,
  isInstant,
} from "../src/index.js";

test.each([
  ["2028-02-29", true],
  ["2027-02-29", false],
  ["2027-02-30", false],
  ["2027-13-01", false],
  ["0000-01-01", false],
  ["2027-1-5", false],
])("isCalendarDate(%s) is %s", (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test.each([
  ["2027-03-21T19:00:00+01:00", true],
  ["2027-03-21T18:00Z", true],
  ["2027-03-21T19:00:00", false],
  ["2027-02-30T19:00:00Z", false],
])("isInstant(%s) is %s", (text, expected) => {
  expect(isInstant(text)).toBe(expected);
});

test("countDaysBetween inverts addDays", () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
      expect(
        countDaysBetween("2027-03-28", addDays("2027-03-28", dayCount)),
      ).toBe(dayCount);
    }),
  );
});

test.each([
  ["2026-02-28", false],
  ["2026-03-01", true],
])(
  "on %s, adulthood for a birth date of 2008-02-29 is %s",
  (today, expected) => {
    expect(isAdult("2008-02-29", today)).toBe(expected);
  },
);
