import { layOutAnnotations } from "#utils/map/annotations";
import { getLandRings } from "#utils/map/landRings";
import {
  fitViewport,
  formatPath,
  projectToPixels,
  projectToWorld,
} from "#utils/map/viewport";
import { listVisibleRings } from "#utils/map/visibleRings";

const GRID_SPACING = 36;

function hasCoastline(rings, { width, height }) {
  return rings.some((points) =>
    points.some(({ x, y }) => x > 0 && x < width && y > 0 && y < height),
  );
}

function buildGridPath({ width, height }) {
  const length = Math.ceil(Math.max(width, height) / GRID_SPACING);
  return Array.from({ length }, (_, index) => (index + 0.5) * GRID_SPACING)
    .map((offset) => `M${offset},0V${height}M0,${offset}H${width}`)
    .join("");
}

/** Everything in a drawing of `routes` (from `buildRoutes`), in pixels. */
export function layOutDrawing(routes, size, markerRadius) {
  const allStops = routes.flatMap(({ stops }) => stops);
  const viewport = fitViewport(allStops, size);
  const lines = routes.map(({ stops }) =>
    stops.map((stop) => ({
      ...stop,
      ...projectToPixels(projectToWorld(stop), viewport),
    })),
  );
  const rings = listVisibleRings(getLandRings(allStops), viewport);
  return {
    landPath: rings.map((points) => `${formatPath(points)}Z`).join(""),
    // Without a coastline the drawing is one flat colour, which does not read as a map.
    gridPath: hasCoastline(rings, size) ? "" : buildGridPath(size),
    routePath: lines.map(formatPath).join(""),
    points: lines.flat(),
    ...layOutAnnotations(lines, size, markerRadius),
  };
}
