import { HOUR_MS } from "@twomorrow/rules";
import {
  getOccurrenceInterval,
  isOverlapping,
  loadOccurrences,
} from "#api/events/occurrences";
import { getDateInterval } from "#api/events/wallTimes";

const BUSY_DAY_DURATION_MS = 8 * HOUR_MS;
const BUSY_DAY_EVENT_COUNT = 4;

/** Lists `{ ownerId, start, end }` around the dates of `range`, leaving out free-time events. */
export async function listBusyIntervals(db, viewer, range) {
  const { occurrences, truncated } = await loadOccurrences(db, viewer, range);
  // No time is known to be free in a calendar that was not read whole.
  if (truncated) return [{ ownerId: null, start: -Infinity, end: Infinity }];

  const partners = [viewer.user, viewer.partner];
  return occurrences
    .filter(({ row }) => row.busy)
    .map(({ row, ...times }) => {
      const owner = partners.find(({ id }) => id === row.ownerId);
      const timeZone = owner?.tz ?? row.schedule.tz;
      return {
        ownerId: row.ownerId,
        ...getOccurrenceInterval(times, timeZone),
      };
    })
    .filter(({ start, end }) => end > start);
}

/** Returns the parts of `bounds` that none of `intervals` covers, in order. */
export function subtractIntervals(bounds, intervals) {
  const sortedIntervals = intervals
    .filter((interval) => isOverlapping(interval, bounds))
    .sort((first, second) => first.start - second.start);
  const remainders = [];
  let start = bounds.start;
  for (const interval of sortedIntervals) {
    if (interval.start > start) remainders.push({ start, end: interval.start });
    start = Math.max(start, interval.end);
  }
  if (start < bounds.end) remainders.push({ start, end: bounds.end });
  return remainders;
}

/** True when either partner's own `date` is full. */
export async function isBusyDay(db, viewer, date) {
  const intervals = await listBusyIntervals(db, viewer, {
    from: date,
    to: date,
  });
  return [viewer.user, viewer.partner].some(({ id, tz }) => {
    const day = getDateInterval(date, date, tz);
    const ownIntervals = intervals.filter(
      (interval) =>
        (interval.ownerId ?? id) === id && isOverlapping(interval, day),
    );
    const busyMs = subtractIntervals(day, ownIntervals).reduce(
      (remainingMs, { start, end }) => remainingMs - (end - start),
      day.end - day.start,
    );
    return (
      ownIntervals.length >= BUSY_DAY_EVENT_COUNT ||
      busyMs >= BUSY_DAY_DURATION_MS
    );
  });
}
