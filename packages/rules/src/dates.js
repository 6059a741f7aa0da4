export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const DATE_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/;
const TIME_WITH_OFFSET_PATTERN =
  /^T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

// Calendar dates are YYYY-MM-DD strings. Arithmetic uses UTC, where every day has 24 hours.
function formatUtcDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function isCalendarDate(text) {
  const timestamp = DATE_PATTERN.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(timestamp) && formatUtcDate(timestamp) === text;
}

/** True for an ISO 8601 date and time with an offset. */
export function isInstant(text) {
  return (
    isCalendarDate(text.slice(0, 10)) &&
    TIME_WITH_OFFSET_PATTERN.test(text.slice(10))
  );
}

export function addDays(date, dayCount) {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

export function countDaysBetween(fromDate, toDate) {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Lists `fromDate` to `toDate` inclusive; empty when `toDate` is earlier. */
export function listDates(fromDate, toDate) {
  const length = Math.max(0, countDaysBetween(fromDate, toDate) + 1);
  return Array.from({ length }, (_, index) => addDays(fromDate, index));
}

export function getEarlierDate(firstDate, secondDate) {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}
