import { hasCoordinates } from "@twomorrow/rules";

/** The longitude equivalent to `lng` that lies within 180° of `referenceLng`. */
function unwrapLongitude(lng, referenceLng) {
  return lng + 360 * Math.round((referenceLng - lng) / 360);
}

/** Lets longitudes pass ±180°, so that each step between `points` takes the short way round. */
export function unwrapPoints(points, referenceLng) {
  let lng = referenceLng;
  return points.map((point) => {
    lng = unwrapLongitude(point.lng, lng);
    return { ...point, lng };
  });
}

/** The middle of the shortest arc that holds all `longitudes`: opposite their widest gap. */
function findCentralLongitude(longitudes) {
  const sorted = [...longitudes].sort((first, second) => first - second);
  const gaps = sorted.map(
    (lng, index) => (sorted[index + 1] ?? sorted[0] + 360) - lng,
  );
  const widestIndex = gaps.indexOf(Math.max(...gaps));
  return unwrapLongitude(sorted[widestIndex] + gaps[widestIndex] / 2 + 180, 0);
}

/**
 * The located stops of each trip that has any, as `{ id, stops }`. A stop's `number` is its
 * position in the trip, and longitudes are continuous across the date line.
 */
export function buildRoutes(trips) {
  const routes = trips
    .map(({ id, stops }) => ({
      id,
      stops: stops
        .map((stop, index) => ({ ...stop, number: index + 1 }))
        .filter(hasCoordinates),
    }))
    .filter(({ stops }) => stops.length > 0);
  const centralLng = findCentralLongitude(
    routes.flatMap(({ stops }) => stops.map(({ lng }) => lng)),
  );
  return routes.map(({ id, stops }) => ({
    id,
    stops: unwrapPoints(stops, centralLng),
  }));
}
