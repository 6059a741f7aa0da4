import * as yup from "yup";
import { createDateField, createIdField, createTextField } from "./fields.js";
import { hasCoordinates, placeSchema } from "./places.js";

const MAX_TRIP_TITLE_LENGTH = 120;
export const MAX_STOP_COUNT = 50;

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

const TITLE_MESSAGE = "Give your trip a title.";

// Both dates change together, so that merging two edits never puts the end first.
function createTripDateField(otherField) {
  return createDateField().test({
    message: "start and end must be given together.",
    skipAbsent: true,
    test: (_date, { parent }) => parent[otherField] !== undefined,
  });
}

const titleField = createTextField(MAX_TRIP_TITLE_LENGTH).min(1, TITLE_MESSAGE);
const startField = createTripDateField("end");
const endField = createTripDateField("start").test({
  message: "The last day can’t be before the first.",
  skipAbsent: true,
  test: (end, { parent }) =>
    typeof parent.start !== "string" || end >= parent.start,
});

export const tripChangesSchema = yup.object({
  title: titleField,
  start: startField,
  end: endField,
  stops: yup
    .array(placeSchema)
    .max(MAX_STOP_COUNT, `A trip holds up to ${MAX_STOP_COUNT} stops.`),
});

export const tripSchema = tripChangesSchema.shape({
  id: createIdField(),
  title: titleField.required(TITLE_MESSAGE),
  start: startField.required("Choose the first day."),
  end: endField.required("Choose the last day."),
});

/** The haversine distance, unrounded. */
function computeDistanceKm(from, to) {
  const haversine = (degrees) =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const centralHaversine =
    haversine(to.lat - from.lat) +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      haversine(to.lng - from.lng);
  // Rounding can push the value for antipodes just above 1.
  return (
    2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, centralHaversine)))
  );
}

/**
 * `legsKm[index]` is the distance to `stops[index]` from the previous located stop, or null when
 * there is no such leg. `totalKm` is summed first and rounded once.
 */
export function measureRoute(stops) {
  const legsKm = stops.map((stop, index) => {
    const previousStop = stops.slice(0, index).findLast(hasCoordinates);
    return previousStop && hasCoordinates(stop)
      ? computeDistanceKm(previousStop, stop)
      : null;
  });
  return {
    legsKm,
    totalKm: Math.round(legsKm.reduce((sum, legKm) => sum + (legKm ?? 0), 0)),
    unlocatedCount: stops.filter((stop) => !hasCoordinates(stop)).length,
  };
}
