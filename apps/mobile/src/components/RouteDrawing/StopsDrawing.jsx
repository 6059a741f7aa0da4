import { useMemo } from "react";
import { RouteDrawing } from "#components/RouteDrawing/RouteDrawing";
import { buildRoutes } from "#utils/map/routes";

/** One trip's route. Renders nothing when none of `stops` has coordinates. */
export function StopsDrawing({ stops, ...drawingProps }) {
  const routes = useMemo(() => buildRoutes([{ stops }]), [stops]);
  if (routes.length === 0) return null;
  return (
    <RouteDrawing routes={routes} label="Map of the route" {...drawingProps} />
  );
}
