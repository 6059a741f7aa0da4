import { formatPoints, getPolarPoint } from "#utils/polar";

// Every outline is centred on the origin and stays within 54 units of it.
function listPoints(pointCount, getRadius) {
  return Array.from({ length: pointCount + 1 }, (_, index) =>
    getPolarPoint(getRadius(index), index / pointCount),
  );
}

function buildScallopOutline() {
  const [start, ...points] = listPoints(12, () => 46);
  const arcs = points.map(({ x, y }) => `A14 14 0 0 1 ${x} ${y}`);
  return `M${start.x} ${start.y}${arcs.join("")}Z`;
}

function buildStampOutline() {
  const directions = [
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
  ];
  const edges = directions.map(([x, y]) => {
    const flat = `l${3.5 * x} ${3.5 * y}`;
    return `${flat}a4 4 0 0 0 ${8 * x} ${8 * y}${flat}`.repeat(6);
  });
  return `M-45 -45${edges.join("")}Z`;
}

export const OUTLINES = {
  scallop: buildScallopOutline(),
  circle: "M0 -50a50 50 0 1 1 0 100a50 50 0 1 1 0 -100Z",
  burst: `M${formatPoints(listPoints(36, (index) => (index % 2 ? 46 : 53)))}Z`,
  stamp: buildStampOutline(),
  hexagon: `M${formatPoints(listPoints(6, () => 53))}Z`,
};
