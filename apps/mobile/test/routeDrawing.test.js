import fc from "fast-check";
import { layOutDrawing } from "#utils/map/layOutDrawing";
import { buildRoutes } from "#utils/map/routes";
import { hasOverlap } from "#utils/map/viewport";

const SIZE = { width: 300, height: 220 };
const MARKER_RADIUS = 11;

const stopLists = fc.array(
  fc.record({
    placeName: fc.string({ minLength: 1, maxLength: 30 }),
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  }),
  { minLength: 1, maxLength: 20 },
);

function buildStop(lat, lng) {
  return { placeName: "Stop", lat, lng };
}

function drawStops(stops) {
  return layOutDrawing(buildRoutes([{ stops }]), SIZE, MARKER_RADIUS);
}

function parseRings(path) {
  return (path.match(/[^MZ]+/g) ?? []).map((ring) =>
    ring.split("L").map((pair) => pair.split(",").map(Number)),
  );
}

/** The even-odd rule, by ray casting. */
function isOnLand(landPath, { x, y }) {
  const crossings = parseRings(landPath).flatMap((ring) =>
    ring.filter(([x1, y1], index) => {
      const [x2, y2] = ring.at(index - 1);
      return y1 > y !== y2 > y && x < x1 + ((x2 - x1) * (y - y1)) / (y2 - y1);
    }),
  );
  return crossings.length % 2 === 1;
}

test.each([
  [
    "Florence and the Tyrrhenian Sea",
    buildStop(43.78, 11.25),
    buildStop(40, 12),
  ],
  ["Tehran and the Caspian Sea", buildStop(35.7, 51.4), buildStop(42, 50.5)],
  [
    "Chukotka and the Bering Sea, across the date line",
    buildStop(66.5, -176),
    buildStop(58, 178),
  ],
  [
    "Fiji and the Pacific, across the date line",
    buildStop(-17.8, 178),
    buildStop(-15, -175),
  ],
  [
    "Antarctica and the Southern Ocean",
    buildStop(-78, 100),
    buildStop(-55, 100),
  ],
])("%s are drawn as land and water", (_name, landStop, waterStop) => {
  const { landPath, points } = drawStops([landStop, waterStop]);

  expect(points.map((point) => isOnLand(landPath, point))).toEqual([
    true,
    false,
  ]);
});

describe("a route around the world", () => {
  const stops = [0, 120, -120, 0].map((lng) => buildStop(10, lng));

  test("leaves out Antarctica", () => {
    const bottomEdge = { x: SIZE.width / 3, y: SIZE.height - 1 };

    expect(isOnLand(drawStops(stops).landPath, bottomEdge)).toBe(false);
  });

  test("spans most of the drawing", () => {
    const { points } = drawStops(stops);

    expect(points.at(-1).x - points[0].x).toBeGreaterThan(0.8 * SIZE.width);
  });
});

test("a view with no coast in it is land under a grid", () => {
  const { landPath, gridPath, points } = drawStops([
    buildStop(48.21, 16.37),
    buildStop(48.15, 17.11),
  ]);

  expect(isOnLand(landPath, points[0])).toBe(true);
  expect(gridPath).toContain("M18,0V220M0,18H300");
});

test("a regional view draws under 1% of the outline's 60,000 points", () => {
  const { landPath } = drawStops([
    buildStop(41.89, 12.51),
    buildStop(43.78, 11.25),
  ]);

  expect(parseRings(landPath).flat().length).toBeLessThan(600);
});

test("a leg across the date line continues eastwards", () => {
  const [{ stops }] = buildRoutes([
    { stops: [buildStop(-18, 178), buildStop(-14, -172)] },
  ]);

  expect(stops[1].lng - stops[0].lng).toBe(10);
});

test("trips on both sides of the date line are shown together", () => {
  const [west, east] = buildRoutes([
    { stops: [buildStop(-18, 178)] },
    { stops: [buildStop(-14, -172)] },
  ]);

  expect(east.stops[0].lng - west.stops[0].lng).toBe(10);
});

test("markers keep their stop's number when another stop is unlocated", () => {
  const { markers } = drawStops([
    buildStop(42, 12),
    buildStop(null, null),
    buildStop(44, 11),
  ]);

  expect(markers.map(({ number }) => number)).toEqual([1, 3]);
});

test("every stop lies inside the drawing", () => {
  fc.assert(
    fc.property(stopLists, (stops) => {
      const margins = drawStops(stops).points.flatMap(({ x, y }) => [
        x,
        y,
        SIZE.width - x,
        SIZE.height - y,
      ]);
      expect(Math.min(...margins)).toBeGreaterThan(MARKER_RADIUS);
    }),
    { numRuns: 25 },
  );
});

test("labels never overlap", () => {
  fc.assert(
    fc.property(stopLists, (stops) => {
      const { labels } = drawStops(stops);
      for (const label of labels) {
        expect(labels.filter((other) => hasOverlap(label, other))).toEqual([
          label,
        ]);
      }
    }),
    { numRuns: 25 },
  );
});
