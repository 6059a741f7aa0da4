// A stored schedule is { start, end, tz, rrule }. An all-day event has its first and last date;
// a timed one has ISO date-times with the clock and offset of `tz`.
import {
  addDays,
  countDaysBetween,
  DAY_MS,
  EMPTY_ROUTINE_MESSAGE,
  getRuleEnd,
  isAllDay,
} from "@twomorrow/rules";
import {
  findFirstRuleDate,
  listRuleDates,
  resolveRule,
} from "#api/events/recurrence";
import {
  convertToTimestamp,
  convertToWallTime,
  formatZonedTime,
  getCanonicalZone,
  parseWallTime,
} from "#api/events/wallTimes";
import { createInputError } from "#utils/errors";

export const MAX_ROUTINE_SPAN_DAYS = 62;

function getStartDate({ start }) {
  return start.slice(0, 10);
}

function countSpanDays(schedule) {
  return countDaysBetween(getStartDate(schedule), schedule.end.slice(0, 10));
}

function convertToZone(schedule) {
  if (isAllDay(schedule)) return schedule;
  return {
    ...schedule,
    start: formatZonedTime(schedule.start, schedule.tz),
    end: formatZonedTime(schedule.end, schedule.tz),
  };
}

/** Moves `schedule` to start on `date`, at the same clock times. */
export function moveSchedule(schedule, date) {
  const endDate = addDays(date, countSpanDays(schedule));
  return {
    ...schedule,
    start: date + schedule.start.slice(10, 19),
    end: endDate + schedule.end.slice(10, 19),
  };
}

/** Moves a routine that starts on a day outside its pattern to the first day within it. */
export function alignSchedule(input) {
  if (!input.rrule) return input;
  const schedule = convertToZone(input);
  const firstDate = findFirstRuleDate(schedule.rrule, getStartDate(schedule));
  return moveSchedule(schedule, firstDate);
}

/** Turns validated `{ start, end, tz, rrule }` into the columns that store and index it. */
export function buildScheduleColumns({ start, end, tz, rrule = null }) {
  const schedule = convertToZone({
    start,
    end,
    tz: getCanonicalZone(tz),
    rrule,
  });
  const firstDate = getStartDate(schedule);
  const spanDays = countSpanDays(schedule);
  if (!rrule) {
    return { schedule, firstDate, lastDate: addDays(firstDate, spanDays) };
  }

  if (spanDays > MAX_ROUTINE_SPAN_DAYS) {
    const message = `Something that repeats can last ${MAX_ROUTINE_SPAN_DAYS} days at most.`;
    throw createInputError(message, "end");
  }
  const resolvedRule = resolveRule(schedule);
  const until = getRuleEnd(resolvedRule);
  if (until && until < firstDate) {
    throw createInputError(EMPTY_ROUTINE_MESSAGE, "rrule");
  }
  return {
    schedule: { ...schedule, rrule: resolvedRule },
    firstDate,
    lastDate: until ? addDays(until, spanDays) : "infinity",
  };
}

// The end follows the clock too: a night shift ends at 06:00 however long the night is.
function getRoutineTimestamps(schedule, date) {
  const wallStart = parseWallTime(schedule.start);
  const wallDuration = parseWallTime(schedule.end) - wallStart;
  const dayCount = countDaysBetween(getStartDate(schedule), date);
  const start = convertToTimestamp(wallStart + dayCount * DAY_MS, schedule.tz);
  const wallEnd = convertToWallTime(start, schedule.tz) + wallDuration;
  return [start, convertToTimestamp(wallEnd, schedule.tz)];
}

function buildOccurrenceTimes(schedule, date) {
  if (isAllDay(schedule)) {
    return { date, start: date, end: addDays(date, countSpanDays(schedule)) };
  }
  const [start, end] = schedule.rrule
    ? getRoutineTimestamps(schedule, date)
    : [Date.parse(schedule.start), Date.parse(schedule.end)];
  return {
    date,
    start: new Date(start).toISOString(),
    end: new Date(Math.max(start, end)).toISOString(),
  };
}

/** Lists `{ date, start, end }` for each occurrence that touches the dates `from` to `to` in its zone. */
export function expandSchedule(schedule, from, to) {
  const startDate = getStartDate(schedule);
  const earliestDate = addDays(from, -countSpanDays(schedule));
  const dates = schedule.rrule
    ? listRuleDates(schedule.rrule, startDate, earliestDate, to)
    : [startDate].filter((date) => date >= earliestDate && date <= to);
  return dates.map((date) => buildOccurrenceTimes(schedule, date));
}
