import fc from "fast-check";
import { expect, test } from "vitest";
import { formatCoordinates, parseCoordinates } from "../src/index.js";

const coordinates = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

function approximate({ lat, lng }) {
  return { lat: expect.closeTo(lat, 3), lng: expect.closeTo(lng, 3) };
}

test.each([
  ["41.9028, 12.4964", 41.9028, 12.4964],
  ["41.9028,12.4964", 41.9028, 12.4964],
  ["  (41.9028   12.4964)\n", 41.9028, 12.4964],
  ["41,9028 12,4964", 41.9028, 12.4964],
  ["41,9028, 12,4964", 41.9028, 12.4964],
  ["41,9028;12,4964", 41.9028, 12.4964],
  ["41,9028,12,4964", 41.9028, 12.4964],
  ["41, 12", 41, 12],
  ["−33.87, 151.21", -33.87, 151.21],
  ["22.9° s, 43.2° w", -22.9, -43.2],
  ["12.5E 41.9N", 41.9, 12.5],
  [`41°54'10.1"N 12°29'47.0"E`, 41.9028, 12.4964],
  ["41° 54′ 10″ N, 12° 29′ 47″ E", 41.9028, 12.4964],
])("%j is read as %d, %d", (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual(approximate({ lat, lng }));
});

test.each([
  "",
  "Rome",
  "Route 66",
  "10 Downing Street",
  "41.9",
  "41,9",
  "41N 12N",
])("%j is not a pair of coordinates", (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test.each([
  ["41,9,12", /two ways/],
  ["151.21, -33.87", /Latitude comes first/],
  ["41.9, 181", /Longitude/],
])("%j is refused with its cause", (text, expectedMessage) => {
  expect(() => parseCoordinates(text)).toThrow(expectedMessage);
});

test("formatted coordinates parse back", () => {
  fc.assert(
    fc.property(coordinates, (position) => {
      expect(parseCoordinates(formatCoordinates(position))).toEqual(
        approximate(position),
      );
    }),
  );
});

test("decimal commas give the same result as decimal points", () => {
  const separators = fc.constantFrom(" ", ", ", ",", "; ");
  fc.assert(
    fc.property(coordinates, separators, ({ lat, lng }, separator) => {
      const text = `${lat.toFixed(5)}${separator}${lng.toFixed(5)}`;
      expect(parseCoordinates(text.replaceAll(".", ","))).toEqual(
        approximate({ lat, lng }),
      );
    }),
  );
});
