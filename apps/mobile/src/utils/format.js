import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

// parseISO reads a calendar date as local midnight, so it never shifts by a day.
function formatValue(value, pattern) {
  return format(typeof value === "string" ? parseISO(value) : value, pattern);
}

function formatWithOptionalYear(value, pattern, today = value) {
  const isSameYear = formatValue(value, "yyyy") === formatValue(today, "yyyy");
  return formatValue(value, isSameYear ? pattern : `${pattern} yyyy`);
}

export function formatDate(value) {
  return formatValue(value, "d MMMM yyyy");
}

export function formatDayMonth(value, today) {
  return formatWithOptionalYear(value, "d MMMM", today);
}

export function formatWeekdayDate(value, today) {
  return formatWithOptionalYear(value, "EEEE d MMMM", today);
}

/** Formats two calendar dates, naming a shared month or year once. */
export function formatDateRange(startDate, endDate) {
  const endText = formatDate(endDate);
  if (startDate === endDate) return endText;
  if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
    return `${formatValue(startDate, "d")}–${endText}`;
  }
  return `${formatDayMonth(startDate, endDate)} – ${endText}`;
}

export function formatMonth(value) {
  return formatValue(value, "MMMM yyyy");
}

export function formatShortMonthName(value) {
  return formatValue(value, "MMM");
}

export function formatShortWeekday(value) {
  return formatValue(value, "EEE");
}

export function formatTime(instant) {
  return formatValue(instant, "HH:mm");
}

export function formatDateTime(instant) {
  return formatValue(instant, "EEE d MMM, HH:mm");
}

/** Returns the YYYY-MM-DD date of `instant` in the phone's time zone. */
export function formatLocalDate(instant) {
  return formatValue(instant, "yyyy-MM-dd");
}

export function formatTwoDigits(number) {
  return String(number).padStart(2, "0");
}

export function formatDuration(seconds) {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${formatTwoDigits(wholeSeconds % 60)}`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString("en-GB")} ${count === 1 ? singular : plural}`;
}
