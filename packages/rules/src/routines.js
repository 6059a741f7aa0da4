// A routine is the part of RRULE that the editor offers: { frequency, interval, weekdays, until }.
import { addDays, countDaysBetween } from "./dates.js";
import {
  formatRuleParts,
  parseRuleParts,
  WEEKDAYS,
} from "./recurrenceRules.js";

const SHORTEST_MONTH_LENGTH = 28;

// RFC 5545 skips a month that lacks the day; these parts choose its last day instead.
const MONTH_END_PARTS = {
  29: { BYMONTHDAY: "28,29", BYSETPOS: "-1" },
  30: { BYMONTHDAY: "28,29,30", BYSETPOS: "-1" },
  31: { BYMONTHDAY: "-1" },
};

function splitDate(date) {
  const [year, month, day] = date.split("-").map(Number);
  return { year, month, day };
}

function getWeekdayIndex(date) {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekday(date) {
  return WEEKDAYS[getWeekdayIndex(date)];
}

function buildDayParts({ frequency, weekdays }, startDate) {
  const { month, day } = splitDate(startDate);
  switch (frequency) {
    case "WEEKLY":
      return {
        BYDAY: WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).join(),
      };
    case "MONTHLY":
      return MONTH_END_PARTS[day] ?? { BYMONTHDAY: String(day) };
    case "YEARLY": {
      const isLeapDay = month === 2 && day > SHORTEST_MONTH_LENGTH;
      return {
        BYMONTH: String(month),
        BYMONTHDAY: isLeapDay ? "-1" : String(day),
      };
    }
    default:
      return {};
  }
}

/** Returns `rrule` with `until` (YYYY-MM-DD, or null for no end) as its last day. */
export function setRuleEnd(rrule, until) {
  const UNTIL = until?.replaceAll("-", "");
  return formatRuleParts({ ...parseRuleParts(rrule), COUNT: null, UNTIL });
}

/** The last day of a stored `rrule`, or null when it has no end. */
export function getRuleEnd(rrule) {
  const { UNTIL } = parseRuleParts(rrule);
  return UNTIL?.replace(/^(\d{4})(\d\d)/, "$1-$2-") ?? null;
}

export function buildRoutineRule(routine, startDate) {
  const rrule = formatRuleParts({
    FREQ: routine.frequency,
    INTERVAL: routine.interval > 1 && routine.interval,
    ...buildDayParts(routine, startDate),
  });
  return setRuleEnd(rrule, routine.until);
}

function sortList(list = "") {
  return list.split(",").sort().join();
}

/** The inverse of `buildRoutineRule`; null for a rule that the editor cannot express. */
export function parseRoutineRule(rrule, startDate) {
  const parts = parseRuleParts(rrule);
  const routine = {
    frequency: parts.FREQ,
    interval: Number(parts.INTERVAL ?? 1),
    weekdays: parts.BYDAY?.split(",") ?? [getWeekday(startDate)],
    until: getRuleEnd(rrule),
  };
  const dayParts = buildDayParts(routine, startDate);
  const hasOtherDays = Object.keys(parts)
    .filter((name) => name.startsWith("BY"))
    .some((name) => sortList(parts[name]) !== sortList(dayParts[name]));
  const dependsOnWeekStart =
    routine.interval > 1 && routine.weekdays.length > 1;
  const hasOtherWeeks = dependsOnWeekStart && (parts.WKST ?? "MO") !== "MO";
  return hasOtherDays || hasOtherWeeks ? null : routine;
}

function isMonthlyDate(startDate, date, monthInterval) {
  const start = splitDate(startDate);
  const { year, month, day } = splitDate(date);
  const monthCount = (year - start.year) * 12 + month - start.month;
  const isMonthEnd = splitDate(addDays(date, 1)).day === 1;
  return (
    monthCount % monthInterval === 0 &&
    (day === start.day || (isMonthEnd && day < start.day))
  );
}

/** Lets the app show a routine that the server has not received yet. */
export function isRoutineDate(routine, startDate, date) {
  const { frequency, interval, weekdays, until } = routine;
  if (date < startDate || (until && date > until)) return false;
  const dayCount = countDaysBetween(startDate, date);
  const weekCount = Math.floor((dayCount + getWeekdayIndex(startDate)) / 7);
  switch (frequency) {
    case "DAILY":
      return dayCount % interval === 0;
    case "WEEKLY":
      return weekCount % interval === 0 && weekdays.includes(getWeekday(date));
    case "MONTHLY":
      return isMonthlyDate(startDate, date, interval);
    default:
      return isMonthlyDate(startDate, date, interval * 12);
  }
}
