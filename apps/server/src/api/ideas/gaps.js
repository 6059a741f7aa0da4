import { addDays, HOUR_MS, listDates, MINUTE_MS } from "@twomorrow/rules";
import { subtractIntervals } from "#api/events/busyTimes";
import { convertToTimestamp } from "#api/events/wallTimes";

const MIN_GAP_MS = 2 * HOUR_MS;
const START_STEP_MS = 15 * MINUTE_MS;
const WAKE_HOUR = 8;
const SLEEP_HOUR = 23;

export function getTimestampAtHour(date, hour, timeZone) {
  return convertToTimestamp(Date.parse(date) + hour * HOUR_MS, timeZone);
}

function listNights({ from, to }, timeZone) {
  return listDates(addDays(from, -2), addDays(to, 2)).map((date) => ({
    start: getTimestampAtHour(date, SLEEP_HOUR, timeZone),
    end: getTimestampAtHour(addDays(date, 1), WAKE_HOUR, timeZone),
  }));
}

/**
 * Lists `{ date, start, end }` for each stretch of two hours or more in which both partners are
 * awake and free. `range` and `date` are in the zone of `user`.
 */
export function findFreeGaps({ now, user, partner }, range, busyIntervals) {
  const earliestStart = Math.ceil(now / START_STEP_MS) * START_STEP_MS;
  const unavailable = [...busyIntervals, ...listNights(range, partner.tz)];
  return listDates(range.from, range.to).flatMap((date) => {
    const wakingHours = {
      start: Math.max(
        earliestStart,
        getTimestampAtHour(date, WAKE_HOUR, user.tz),
      ),
      end: getTimestampAtHour(date, SLEEP_HOUR, user.tz),
    };
    return subtractIntervals(wakingHours, unavailable)
      .filter(({ start, end }) => end - start >= MIN_GAP_MS)
      .map((gap) => ({ date, ...gap }));
  });
}
