import { feature } from "topojson-client";
// babel.config.js turns this import into a string.
import landJson from "world-atlas/land-50m.json";
import { unwrapPoints } from "#utils/map/routes";
import { getBounds, projectToWorld } from "#utils/map/viewport";

const SOUTH_POLE_Y = 10;
const ANTARCTIC_LATITUDE = -60;

let landRings;

function projectRing(positions) {
  const coordinates = positions.map((position) => ({
    lng: position[0],
    lat: position[1],
  }));
  const points = unwrapPoints(coordinates, 0).map(projectToWorld);
  const startX = points[0].x;
  const endX = points.at(-1).x;
  // Antarctica circles the globe, so its ring is closed below any viewport.
  if (startX !== endX) {
    points.push({ x: endX, y: SOUTH_POLE_Y }, { x: startX, y: SOUTH_POLE_Y });
  }
  return { points, bounds: getBounds(points) };
}

/** The topology also has a ring around the South Pole itself. */
function isCoastline([[, lat]]) {
  return lat > -89;
}

function decodeLandRings() {
  const topology = JSON.parse(landJson);
  const [land] = feature(topology, topology.objects.land).features;
  return land.geometry.coordinates.flat().filter(isCoastline).map(projectRing);
}

/**
 * The coastlines to draw under `stops`, as `{ points, bounds }` in world units, decoded on first use.
 * Antarctica would fill a third of a world view, so it is drawn only if a stop is there.
 */
export function getLandRings(stops) {
  landRings ??= decodeLandRings();
  if (stops.some(({ lat }) => lat < ANTARCTIC_LATITUDE)) return landRings;
  const { y: antarcticY } = projectToWorld({ lat: ANTARCTIC_LATITUDE, lng: 0 });
  return landRings.filter(({ bounds }) => bounds.top < antarcticY);
}
