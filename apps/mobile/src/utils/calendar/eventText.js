import {
  addDays,
  getRuleEnd,
  isAllDay,
  parseRoutineRule,
  WEEKDAYS,
} from "@twomorrow/rules";
import { getDateSpan } from "#utils/calendar/days";
import {
  formatDate,
  formatDateRange,
  formatDateTime,
  formatTime,
  formatWeekdayDate,
} from "#utils/format";

export const WEEKDAY_NAMES = {
  MO: "Monday",
  TU: "Tuesday",
  WE: "Wednesday",
  TH: "Thursday",
  FR: "Friday",
  SA: "Saturday",
  SU: "Sunday",
};

const PERIOD_NAMES = {
  DAILY: "day",
  WEEKLY: "week",
  MONTHLY: "month",
  YEARLY: "year",
};

export function formatRelativeDate(date, today) {
  if (date === today) return "Today";
  return date === addDays(today, 1)
    ? "Tomorrow"
    : formatWeekdayDate(date, today);
}

export function formatTimeRange({ start, end }) {
  return start === end
    ? formatTime(start)
    : `${formatTime(start)}–${formatTime(end)}`;
}

/** The part of `occurrence` that falls on `date`. */
export function formatTimesOnDate(occurrence, date) {
  if (isAllDay(occurrence)) return "All day";
  const { firstDate, lastDate } = getDateSpan(occurrence);
  if (firstDate === lastDate) return formatTimeRange(occurrence);
  if (date === firstDate) return `From ${formatTime(occurrence.start)}`;
  return date === lastDate ? `Until ${formatTime(occurrence.end)}` : "All day";
}

export function formatOccurrence(occurrence, today) {
  const { firstDate, lastDate } = getDateSpan(occurrence);
  if (firstDate === lastDate) {
    return `${formatWeekdayDate(firstDate, today)}\n${formatTimesOnDate(occurrence, firstDate)}`;
  }
  return isAllDay(occurrence)
    ? formatDateRange(firstDate, lastDate)
    : `${formatDateTime(occurrence.start)} – ${formatDateTime(occurrence.end)}`;
}

export function formatInterval({ frequency, interval }) {
  const period = PERIOD_NAMES[frequency];
  return interval === 1 ? `Every ${period}` : `Every ${interval} ${period}s`;
}

function formatPattern(routine) {
  if (!routine) return "Repeats as imported";
  if (routine.frequency !== "WEEKLY") return formatInterval(routine);
  const names = WEEKDAYS.filter((weekday) =>
    routine.weekdays.includes(weekday),
  ).map((weekday) => WEEKDAY_NAMES[weekday]);
  return `${formatInterval(routine)} on ${names.join(", ")}`;
}

export function formatRoutine({ rrule, start }) {
  const pattern = formatPattern(parseRoutineRule(rrule, start.slice(0, 10)));
  const until = getRuleEnd(rrule);
  return until ? `${pattern}, until ${formatDate(until)}` : pattern;
}
