// A wall time is a clock reading, held as the timestamp that the same reading has in UTC.
import { DAY_MS, MINUTE_MS } from "@twomorrow/rules";
import { LRUCache } from "lru-cache";
import { DateTime, FixedOffsetZone } from "luxon";
import { getUtcOffsetMinutes } from "#utils/timeZones";

const WEEK_MS = 7 * DAY_MS;
const OFFSET_SUFFIX = /(Z|[+-]\d\d:\d\d)$/;

const canonicalZones = new LRUCache({
  max: 1000,
  memoMethod: (timeZone) =>
    new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone,
});

/** Gives every alias and spelling of `timeZone` the same name. */
export function getCanonicalZone(timeZone) {
  return canonicalZones.memo(timeZone);
}

function lookUpOffsetMs(timestamp, timeZone) {
  const minutes = getUtcOffsetMinutes(new Date(timestamp), timeZone);
  return Math.round(minutes) * MINUTE_MS;
}

// Asking at the ends of a week first lets all of its events share two cache entries.
function getOffsetMs(timestamp, timeZone) {
  const weekStart = Math.floor(timestamp / WEEK_MS) * WEEK_MS;
  const offset = lookUpOffsetMs(weekStart, timeZone);
  const isConstant = offset === lookUpOffsetMs(weekStart + WEEK_MS, timeZone);
  return isConstant ? offset : lookUpOffsetMs(timestamp, timeZone);
}

/** The clock reading in an ISO date-time, whatever its offset. */
export function parseWallTime(dateTime) {
  return Date.parse(`${dateTime.replace(OFFSET_SUFFIX, "")}Z`);
}

export function convertToWallTime(timestamp, timeZone) {
  return timestamp + getOffsetMs(timestamp, timeZone);
}

/** As in RFC 5545, a reading that a clock change skips or repeats takes the earlier offset. */
export function convertToTimestamp(wallTime, timeZone) {
  const candidates = [wallTime - DAY_MS, wallTime + DAY_MS].map(
    (nearbyTime) => wallTime - getOffsetMs(nearbyTime, timeZone),
  );
  const exactMatch = candidates.find(
    (timestamp) => convertToWallTime(timestamp, timeZone) === wallTime,
  );
  return exactMatch ?? candidates[0];
}

/** The timestamps between which the dates `from` to `to`, inclusive, lie in `timeZone`. */
export function getDateInterval(from, to, timeZone) {
  return {
    start: convertToTimestamp(Date.parse(from), timeZone),
    end: convertToTimestamp(Date.parse(to) + DAY_MS, timeZone),
  };
}

/** Writes an ISO `dateTime`, with or without an offset, as the clock and offset of `timeZone`. */
export function formatZonedTime(dateTime, timeZone) {
  const hasOffset = OFFSET_SUFFIX.test(dateTime);
  const timestamp = hasOffset
    ? Date.parse(dateTime)
    : convertToTimestamp(parseWallTime(dateTime), timeZone);
  const wallTime = hasOffset
    ? convertToWallTime(timestamp, timeZone)
    : parseWallTime(dateTime);
  const zone = FixedOffsetZone.instance((wallTime - timestamp) / MINUTE_MS);
  return DateTime.fromMillis(timestamp, { zone }).toISO({
    precision: "second",
  });
}
