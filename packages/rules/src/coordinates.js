export const MAX_LATITUDE = 90;
export const MAX_LONGITUDE = 180;

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
// Sign, degrees, minutes, seconds and hemisphere, as in -41.9 or 41°54'10"N.
const ANGLE_PATTERN = new RegExp(
  String.raw`^([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)? ?([NSEW]?)$`,
);
const SEPARATOR_PATTERN = / ?[,;/] ?| /g;

function normalizeSymbols(text) {
  return text
    .toUpperCase()
    .replace(/[−–]/g, "-")
    .replace(/º/g, "°")
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()]+/g, " ")
    .trim();
}

function parseAngle(text) {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const [degrees, minutes, seconds] = match
    .slice(2, 5)
    .map((part = "0") => Number(part.replace(",", ".")));
  if (minutes >= 60 || seconds >= 60) return null;
  const hemisphere = match[5];
  const isNegative = match[1] === "-" || /[SW]/.test(hemisphere);
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return { value: isNegative ? -magnitude : magnitude, hemisphere };
}

/** Latitude comes first, unless the hemisphere letters say otherwise. */
function parseAnglePair(firstText, secondText) {
  const angles = [parseAngle(firstText), parseAngle(secondText)];
  if (angles.includes(null)) return null;
  if (/[EW]/.test(angles[0].hemisphere)) angles.reverse();
  const [lat, lng] = angles;
  if (/[EW]/.test(lat.hemisphere) || /[NS]/.test(lng.hemisphere)) return null;
  return { lat: lat.value, lng: lng.value };
}

/**
 * Returns `{ lat, lng }`, or null when `text` is not a pair of coordinates.
 * Throws a message for the user when the pair is ambiguous or out of range.
 */
export function parseCoordinates(text) {
  const pair = normalizeSymbols(text);
  // One number with a decimal comma.
  if (/^[+-]?\d+,\d+$/.test(pair)) return null;

  // A comma is a separator or a decimal mark, so every split is tried.
  const candidates = [...pair.matchAll(SEPARATOR_PATTERN)]
    .map(({ 0: separator, index }) =>
      parseAnglePair(
        pair.slice(0, index),
        pair.slice(index + separator.length),
      ),
    )
    .filter(Boolean);
  if (candidates.length === 0) return null;
  if (candidates.length > 1) {
    throw new Error(
      "Those commas can be read two ways. Put a space between latitude and longitude.",
    );
  }

  const [{ lat, lng }] = candidates;
  if (Math.abs(lat) > MAX_LATITUDE) {
    throw new Error("Latitude comes first, and runs from −90 to 90.");
  }
  if (Math.abs(lng) > MAX_LONGITUDE) {
    throw new Error("Longitude runs from −180 to 180.");
  }
  return { lat, lng };
}

export function formatCoordinates({ lat, lng }) {
  const latText = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? "S" : "N"}`;
  const lngText = `${Math.abs(lng).toFixed(4)}° ${lng < 0 ? "W" : "E"}`;
  return `${latText}, ${lngText}`;
}
