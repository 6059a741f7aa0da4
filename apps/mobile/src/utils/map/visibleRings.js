import { hasOverlap, projectToPixels } from "#utils/map/viewport";

const TOLERANCE_PIXELS = 1.5;

/** One bit for each edge of `bounds` that the point lies beyond. */
function getOutcode({ x, y }, { left, right, top, bottom }) {
  return (
    (x < left) | ((x > right) << 1) | ((y < top) << 2) | ((y > bottom) << 3)
  );
}

/** Drops the points that change nothing inside `bounds`, or less than `tolerance`. */
function simplifyRing(points, bounds, tolerance) {
  const outcodes = points.map((point) => getOutcode(point, bounds));
  let keptIndex = 0;
  return points.filter(({ x, y }, index) => {
    if (index === 0) return true;
    // A corner whose two neighbours lie beyond the same edge as itself is invisible.
    if (outcodes[keptIndex] & outcodes[index] & outcodes[index + 1])
      return false;
    const kept = points[keptIndex];
    if (Math.abs(x - kept.x) + Math.abs(y - kept.y) < tolerance) return false;
    keptIndex = index;
    return true;
  });
}

/** The world repeats east and west; `copyIndex` selects one repetition. */
function listRingsOfWorldCopy(rings, viewport, copyIndex) {
  const tolerance = TOLERANCE_PIXELS / viewport.scale;
  const origin = { ...viewport, left: viewport.left - copyIndex };
  const bounds = {
    left: origin.left - tolerance,
    right: viewport.right - copyIndex + tolerance,
    top: viewport.top - tolerance,
    bottom: viewport.bottom + tolerance,
  };
  return rings
    .filter((ring) => hasOverlap(ring.bounds, bounds))
    .map((ring) => simplifyRing(ring.points, bounds, tolerance))
    .filter((points) => points.length >= 3)
    .map((points) => points.map((point) => projectToPixels(point, origin)));
}

/** The land `rings` inside `viewport`, in pixels, to be filled with the even-odd rule. */
export function listVisibleRings(rings, viewport) {
  // Rings that cross the date line reach into the neighbouring copies.
  const firstIndex = Math.floor(viewport.left) - 1;
  const length = Math.ceil(viewport.right) - firstIndex + 1;
  return Array.from({ length }, (_, index) =>
    listRingsOfWorldCopy(rings, viewport, firstIndex + index),
  ).flat();
}
