import { feature } from "topojson-client";
import { unwrapPoints } from "#utils/map/routes";
import { getBounds, projectToWorld } from "#utils/map/viewport";

let landRings;

function projectRing(positions) {
  const coordinates = unwrapPoints(
    positions.map((position) => ({ lng: position[0], lat: position[1] })),
    0,
  );
  const startLng = coordinates[0].lng;
  const endLng = coordinates.at(-1).lng;
  // Antarctica circles the globe, so its ring is closed through the pole.
  if (startLng !== endLng) {
    coordinates.push({ lng: endLng, lat: -90 }, { lng: startLng, lat: -90 });
  }
  const points = coordinates.map(projectToWorld);
  return { points, bounds: getBounds(points) };
}

function decodeLandRings() {
  // Required here, so that launching the app does not build the 60,000-point topology.
  const topology = require("world-atlas/land-50m.json");
  const [land] = feature(topology, topology.objects.land).features;
  return land.geometry.coordinates.flat().map(projectRing);
}

/** Every coastline as `{ points, bounds }` in world units. Decoded and projected on first use. */
export function getLandRings() {
  landRings ??= decodeLandRings();
  return landRings;
}
