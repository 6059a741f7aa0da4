import { hasOverlap } from "#utils/map/viewport";

const LABEL_HEIGHT = 16;
const LABEL_GAP = 3;
const MARKER_CLEARANCE = 8;
const MAX_LABEL_WIDTH = 124;
const LINE_SAMPLE_COUNT = 16;

function buildBox(left, top, width, height) {
  return { left, top, right: left + width, bottom: top + height };
}

function buildSquare({ x, y }, radius) {
  return buildBox(x - radius, y - radius, 2 * radius, 2 * radius);
}

/** Wider than the marker, so that another stop's label is not read as its own. */
function buildMarkerClearance(point, radius) {
  const box = buildSquare(point, radius);
  return {
    ...box,
    left: box.left - MARKER_CLEARANCE,
    right: box.right + MARKER_CLEARANCE,
  };
}

/** An upper estimate for the 12 px label font, in which capitals and CJK characters are widest. */
function estimateLabelWidth(text) {
  const wideCount = text.match(/[A-Zmw\u0370-\uffff]/g)?.length ?? 0;
  return Math.min(MAX_LABEL_WIDTH, 7.2 * text.length + 5 * wideCount);
}

function listLabelCandidates({ x, y, placeName }, markerRadius) {
  const width = estimateLabelWidth(placeName);
  const offset = markerRadius + LABEL_GAP;
  return [
    { left: x + offset, top: y - LABEL_HEIGHT / 2, align: "left" },
    { left: x - offset - width, top: y - LABEL_HEIGHT / 2, align: "right" },
    { left: x - width / 2, top: y + offset, align: "center" },
    { left: x - width / 2, top: y - offset - LABEL_HEIGHT, align: "center" },
  ].map(({ left, top, align }) => ({
    ...buildBox(left, top, width, LABEL_HEIGHT),
    align,
    text: placeName,
  }));
}

function sampleLine(points) {
  return points.slice(1).flatMap((to, index) =>
    Array.from({ length: LINE_SAMPLE_COUNT }, (_, sampleIndex) => {
      const from = points[index];
      const fraction = sampleIndex / LINE_SAMPLE_COUNT;
      const x = from.x + (to.x - from.x) * fraction;
      const y = from.y + (to.y - from.y) * fraction;
      return buildSquare({ x, y }, 1);
    }),
  );
}

function isClearOf(boxes, box) {
  return !boxes.some((other) => hasOverlap(box, other));
}

function selectMarkers(points, radius) {
  const markers = [];
  for (const point of points) {
    const isClear = markers.every(
      ({ x, y }) => Math.hypot(x - point.x, y - point.y) >= 2 * radius,
    );
    if (isClear) markers.push(point);
  }
  return markers;
}

/**
 * Chooses the `markers` and `labels` for `lines` of stops in pixels, leaving out whatever would
 * overlap or leave the drawing. The ends of each line have priority.
 */
export function layOutAnnotations(lines, { width, height }, markerRadius) {
  const ends = lines.flatMap((line) => [line[0], line.at(-1)]);
  const markers = selectMarkers([...ends, ...lines.flat()], markerRadius);
  const lineBoxes = lines.flatMap(sampleLine);
  const labels = [];
  for (const marker of markers) {
    const markerBoxes = markers
      .filter((other) => other !== marker)
      .map((other) => buildMarkerClearance(other, markerRadius));
    const candidates = listLabelCandidates(marker, markerRadius)
      .filter(({ left, right }) => left >= 0 && right <= width)
      .filter(({ top, bottom }) => top >= 0 && bottom <= height)
      .filter((box) => isClearOf(markerBoxes, box) && isClearOf(labels, box));
    const label =
      candidates.find((box) => isClearOf(lineBoxes, box)) ?? candidates[0];
    if (label) labels.push(label);
  }
  return { markers, labels };
}
