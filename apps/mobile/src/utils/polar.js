/** The point at `radius` from the origin, `turn` of a full circle clockwise from the top. */
export function getPolarPoint(radius, turn) {
  const angle = 2 * Math.PI * turn;
  // Rounding keeps exponents such as 1e-15 out of SVG attributes.
  const roundCoordinate = (value) => Math.round(value * 100) / 100;
  return {
    x: roundCoordinate(radius * Math.sin(angle)),
    y: roundCoordinate(-radius * Math.cos(angle)),
  };
}

export function formatPoints(points) {
  return points.map(({ x, y }) => `${x},${y}`).join(" ");
}
