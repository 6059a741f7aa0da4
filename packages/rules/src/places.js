import * as yup from "yup";
import { MAX_LATITUDE, MAX_LONGITUDE } from "./coordinates.js";
import { createNumberField, createTextField } from "./fields.js";

export * from "./coordinates.js";

const MAX_PLACE_NAME_LENGTH = 120;
const NAME_MESSAGE = "Give this place a name.";

export function hasCoordinates(place) {
  return typeof place.lat === "number" && typeof place.lng === "number";
}

function createCoordinateField(limit, otherField) {
  return createNumberField(-limit, limit)
    .nullable()
    .test({
      message: "lat and lng must be given together.",
      skipAbsent: true,
      test: (_value, { parent }) => typeof parent[otherField] === "number",
    });
}

/** The optional fields of a place. A free-text place has null coordinates. */
export function createPlaceFields() {
  return {
    placeName: createTextField(MAX_PLACE_NAME_LENGTH)
      .nullable()
      .test({
        message: NAME_MESSAGE,
        test: (placeName, { parent }) =>
          Boolean(placeName) || !hasCoordinates(parent),
      }),
    lat: createCoordinateField(MAX_LATITUDE, "lng"),
    lng: createCoordinateField(MAX_LONGITUDE, "lat"),
  };
}

export const placeSchema = yup.object({
  ...createPlaceFields(),
  placeName: createTextField(MAX_PLACE_NAME_LENGTH).required(NAME_MESSAGE),
});

export const placeSearchSchema = yup.object({
  q: createTextField(MAX_PLACE_NAME_LENGTH).default(""),
});
