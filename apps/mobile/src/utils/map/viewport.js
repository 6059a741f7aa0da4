const MAX_MERCATOR_LATITUDE = 85;
// World units, in which the equator is 1 long. Closer than MIN_SPAN, the land outline looks crude.
const MIN_SPAN = 1 / 360;
const SINGLE_POINT_SPAN = 9 / 360;
const MARGIN_RATIO = 0.19;
// Around a route this wide, full margins would repeat the continents.
const WIDE_SPAN = 0.6;
const WIDE_MARGIN_RATIO = 0.09;

/** Web Mercator, as Mapbox draws it: x and y run from 0 to 1 across the world. */
export function projectToWorld({ lat, lng }) {
  const limitedLat =
    Math.sign(lat) * Math.min(Math.abs(lat), MAX_MERCATOR_LATITUDE);
  return {
    x: 0.5 + lng / 360,
    y: 0.5 - Math.atanh(Math.sin((limitedLat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function getBounds(points) {
  const bounds = {
    left: Infinity,
    right: -Infinity,
    top: Infinity,
    bottom: -Infinity,
  };
  for (const { x, y } of points) {
    if (x < bounds.left) bounds.left = x;
    if (x > bounds.right) bounds.right = x;
    if (y < bounds.top) bounds.top = y;
    if (y > bounds.bottom) bounds.bottom = y;
  }
  return bounds;
}

export function hasOverlap(first, second) {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

/** The world bounds that show all `stops` in `width` × `height` pixels, and their pixel `scale`. */
export function fitViewport(stops, { width, height }) {
  const { left, right, top, bottom } = getBounds(stops.map(projectToWorld));
  const minSpan =
    left === right && top === bottom ? SINGLE_POINT_SPAN : MIN_SPAN;
  const marginRatio =
    right - left > WIDE_SPAN ? WIDE_MARGIN_RATIO : MARGIN_RATIO;
  const margins = 2 * marginRatio * Math.min(width, height);
  const scale = Math.min(
    (width - margins) / Math.max(right - left, minSpan),
    (height - margins) / Math.max(bottom - top, minSpan),
  );
  return {
    scale,
    left: (left + right - width / scale) / 2,
    right: (left + right + width / scale) / 2,
    top: (top + bottom - height / scale) / 2,
    bottom: (top + bottom + height / scale) / 2,
  };
}

export function projectToPixels({ x, y }, { left, top, scale }) {
  return { x: (x - left) * scale, y: (y - top) * scale };
}

/** SVG path data for a line through the pixel `points`. */
export function formatPath(points) {
  const pairs = points.map(
    ({ x, y }) => `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`,
  );
  return `M${pairs.join("L")}`;
}
