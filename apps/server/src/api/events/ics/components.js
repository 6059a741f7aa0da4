import ICAL from "ical.js";

const COMPONENT_START =
  /^(?=BEGIN:V(?:EVENT|TODO|JOURNAL|FREEBUSY|TIMEZONE)$)/im;

// Lines are unfolded before they are decoded, because a fold may split a UTF-8 sequence.
function decodeLines(bytes) {
  const unfoldedText = Buffer.from(bytes)
    .toString("latin1")
    .replace(/[\r\n]+/g, "\n")
    .replace(/\n[ \t]/g, "");
  return Buffer.from(unfoldedText, "latin1")
    .toString("utf8")
    .split("\n")
    .map((line) => line.trim())
    .join("\n");
}

/**
 * Splits a file into its header and the source of each component. ical.js throws at the first bad
 * line, so parsing components one by one keeps a damaged event from failing the rest.
 */
export function splitCalendar(bytes) {
  const [header, ...sources] = decodeLines(bytes).split(COMPONENT_START);
  return { header, sources };
}

/** Reads a property without parsing `source`, which may be damaged. */
export function findRawValue(source, propertyName) {
  const pattern = new RegExp(`^${propertyName}(?:;[^:\\n]*)?:(.*)$`, "im");
  return source.match(pattern)?.[1] ?? "";
}

export function getComponentName(source) {
  return findRawValue(source, "BEGIN").toUpperCase();
}

/** Throws when `source` is malformed or has no END line. */
export function parseComponent(source) {
  const endLine = new RegExp(`(?<=^END:${getComponentName(source)})$`, "im");
  const [text] = source.split(endLine, 1);
  // ical.js reads a rule's trailing semicolon as one more part, and an empty value as one item.
  const normalizedText = text
    .replace(/^(RRULE:.*);$/gim, "$1")
    .replace(/^(RRULE|RDATE|EXDATE)(;.*)?:\n/gim, "");
  return new ICAL.Component(ICAL.parse(normalizedText));
}
