import { formatTwoDigits } from "#utils/format";

const UNBOUNDED_YEAR_SPAN = 60;

/** Adds `monthCount` to a YYYY-MM `month`. */
export function addMonths(month, monthCount) {
  const [year, monthNumber] = month.split("-").map(Number);
  return new Date(Date.UTC(year, monthNumber - 1 + monthCount))
    .toISOString()
    .slice(0, 7);
}

/** True if `period` (YYYY-MM or YYYY-MM-DD) overlaps the optional date bounds. */
export function isPeriodInRange(period, minDate, maxDate) {
  return (
    (!minDate || period >= minDate.slice(0, period.length)) &&
    (!maxDate || period <= maxDate)
  );
}

export function listMonths(year) {
  return Array.from(
    { length: 12 },
    (_, index) => `${year}-${formatTwoDigits(index + 1)}`,
  );
}

/** Lists the years between the date bounds; a missing bound is derived from `month`. */
export function listYears(month, minDate, maxDate) {
  const year = parseInt(month, 10);
  const firstYear = minDate
    ? parseInt(minDate, 10)
    : year - UNBOUNDED_YEAR_SPAN;
  const lastYear = maxDate ? parseInt(maxDate, 10) : year + UNBOUNDED_YEAR_SPAN;
  return Array.from({ length: lastYear - firstYear + 1 }, (_, index) =>
    String(firstYear + index),
  );
}
