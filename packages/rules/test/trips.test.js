import fc from "fast-check";
import { expect, test } from "vitest";
import { measureRoute } from "../src/index.js";

const ROME = { lat: 41.89193, lng: 12.51133 };
const FLORENCE = { lat: 43.77925, lng: 11.24626 };
const UNLOCATED = { lat: null, lng: null };
const HALF_CIRCUMFERENCE_KM = 20_015;

const stop = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});
const stops = fc.array(stop, { maxLength: 20 });

const getTotalKm = (route) => measureRoute(route).totalKm;

test("Rome to Florence is 234 km between the GeoNames centres", () => {
  expect(getTotalKm([ROME, FLORENCE])).toBe(234);
});

test.each([[[]], [[ROME]], [[ROME, ROME]]])("%j has no distance", (route) => {
  expect(getTotalKm(route)).toBe(0);
});

test("a leg across the date line takes the short way", () => {
  expect(
    getTotalKm([
      { lat: 0, lng: 179.5 },
      { lat: 0, lng: -179.5 },
    ]),
  ).toBe(111);
});

test("legs are summed before rounding", () => {
  const stopsEvery400Metres = [0, 1, 2, 3, 4, 5].map((index) => ({
    lat: 0,
    lng: index * 0.0036,
  }));

  expect(getTotalKm(stopsEvery400Metres)).toBe(2);
});

test("an unlocated stop is skipped and counted", () => {
  expect(measureRoute([ROME, UNLOCATED, FLORENCE])).toEqual({
    legsKm: [null, null, expect.closeTo(234, 0)],
    totalKm: 234,
    unlocatedCount: 1,
  });
});

test("reversing a route keeps its total", () => {
  fc.assert(
    fc.property(stops, (route) => {
      expect(getTotalKm(route.toReversed())).toBe(getTotalKm(route));
    }),
  );
});

test("intermediate stops never shorten a route", () => {
  fc.assert(
    fc.property(stop, stops, stop, (first, middle, last) => {
      expect(getTotalKm([first, ...middle, last])).toBeGreaterThanOrEqual(
        getTotalKm([first, last]),
      );
    }),
  );
});

test("antipodes are half a circumference apart", () => {
  fc.assert(
    fc.property(stop, (position) => {
      const antipode = { lat: -position.lat, lng: position.lng + 180 };
      expect(getTotalKm([position, antipode])).toBe(HALF_CIRCUMFERENCE_KM);
    }),
  );
});
