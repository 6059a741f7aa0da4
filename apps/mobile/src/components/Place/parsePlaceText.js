import { parseCoordinates, placeSearchSchema } from "@twomorrow/rules";

/** Reads the search field as `coordinates`, a `name` (empty otherwise) or an `error` for the user. */
export function parsePlaceText(text) {
  try {
    const { q } = placeSearchSchema.validateSync({ q: text });
    const coordinates = parseCoordinates(q);
    return { coordinates, name: coordinates ? "" : q };
  } catch (error) {
    return { name: "", error: error.message };
  }
}
