import { layOutAnnotations } from "#utils/map/annotations";
import { buildLandPath } from "#utils/map/landPath";
import {
  fitViewport,
  formatPath,
  projectToPixels,
  projectToWorld,
} from "#utils/map/viewport";

/** Everything in a drawing of `routes` (from `buildRoutes`), in pixels. */
export function layOutDrawing(routes, size, markerRadius) {
  const viewport = fitViewport(
    routes.flatMap(({ stops }) => stops),
    size,
  );
  const lines = routes.map(({ stops }) =>
    stops.map((stop) => ({
      ...stop,
      ...projectToPixels(projectToWorld(stop), viewport),
    })),
  );
  return {
    landPath: buildLandPath(viewport),
    routePath: lines.map(formatPath).join(""),
    points: lines.flat(),
    ...layOutAnnotations(lines, size, markerRadius),
  };
}
