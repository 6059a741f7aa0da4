import { HOUR_MS } from "@twomorrow/rules";
import fc from "fast-check";
import { expect, test } from "vitest";
import {
  computeCoupleDay,
  getAnswerDeadline,
  getNextRollover,
} from "#utils/coupleDay";

const zoneArbitrary = fc.constantFrom(...Intl.supportedValuesOf("timeZone"));
const zonesArbitrary = fc.tuple(zoneArbitrary, zoneArbitrary);
const instantArbitrary = fc.date({
  min: new Date("2027-01-01"),
  max: new Date("2037-01-01"),
  noInvalidDate: true,
});

function assertForAllCouples(predicate) {
  fc.assert(fc.property(instantArbitrary, zonesArbitrary, predicate));
}

test.each([
  ["Europe/Rome", "America/New_York", "2027-03-10T07:00:00+01:00"],
  ["Asia/Tokyo", "America/Los_Angeles", "2027-03-10T07:00:00-08:00"],
  ["Asia/Kolkata", "Asia/Kolkata", "2027-03-10T07:00:00+05:30"],
])("%s and %s get the 10th at %s", (firstZone, secondZone, time) => {
  const zones = [firstZone, secondZone];

  expect(computeCoupleDay(new Date(Date.parse(time) - 1), zones)).toBe(
    "2027-03-09",
  );
  expect(computeCoupleDay(new Date(time), zones)).toBe("2027-03-10");
});

test("both partners compute the same day", () => {
  assertForAllCouples((instant, zones) => {
    expect(computeCoupleDay(instant, zones)).toBe(
      computeCoupleDay(instant, zones.toReversed()),
    );
  });
});

test("the day is constant until the next rollover", () => {
  assertForAllCouples((instant, zones) => {
    const lastInstant = new Date(getNextRollover(instant, zones) - 1);

    expect(computeCoupleDay(lastInstant, zones)).toBe(
      computeCoupleDay(instant, zones),
    );
  });
});

test("the day never goes back at a rollover", () => {
  assertForAllCouples((instant, zones) => {
    const nextDay = computeCoupleDay(getNextRollover(instant, zones), zones);

    expect(nextDay >= computeCoupleDay(instant, zones)).toBe(true);
  });
});

test("the current day's deadline lies ahead, by at most 49 hours", () => {
  assertForAllCouples((instant, zones) => {
    const remainingMs =
      getAnswerDeadline(computeCoupleDay(instant, zones), ...zones) - instant;

    expect(remainingMs).toBeGreaterThan(0);
    expect(remainingMs).toBeLessThanOrEqual(49 * HOUR_MS);
  });
});

test("a deadline falls at 07:00 in the answerer's zone", () => {
  assertForAllCouples((instant, zones) => {
    const deadline = getAnswerDeadline(
      computeCoupleDay(instant, zones),
      ...zones,
    );

    expect(deadline.toLocaleTimeString("en-GB", { timeZone: zones[0] })).toBe(
      "07:00:00",
    );
  });
});
