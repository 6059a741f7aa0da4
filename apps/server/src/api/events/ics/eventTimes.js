// A time is { value, tz }. `value` is an ISO date, wall time or UTC date-time; a date has no `tz`.
import {
  addDays,
  END_BEFORE_START_MESSAGE,
  getLaterDate,
  getRuleError,
  HOUR_MS,
  isAllDay,
  normalizeRule,
  UNSUPPORTED_RULE_MESSAGE,
} from "@twomorrow/rules";
import { DateTime, Duration } from "luxon";
import { formatZonedTime } from "#api/events/wallTimes";
import { createInputError } from "#utils/errors";

// ical.js writes a date that lacks VALUE=DATE with the suffix "T::". Apple dates a birthday
// whose year is unknown to 1604.
const TIME_PATTERN = /^((?:1[6-9]|2\d)\d\d-\d\d-\d\d)(?:T::|(T[\d:]{8}Z?))?$/;

function createTimeError() {
  return createInputError("Its date or time is missing or doesn’t exist.");
}

function parseTime(text, zoneName, { resolveZone, defaultZone }) {
  const [, date, clock = ""] = text.match(TIME_PATTERN) ?? [];
  const value = `${date}${clock}`;
  if (!DateTime.fromISO(value, { zone: "UTC" }).isValid)
    throw createTimeError();
  if (!clock) return { value };
  if (clock.endsWith("Z")) return { value, tz: "UTC" };

  const tz = zoneName ? resolveZone(zoneName) : defaultZone;
  if (!tz) {
    throw createInputError(
      `We don’t know its time zone, “${zoneName.slice(0, 60)}”.`,
    );
  }
  return { value, tz };
}

/** Lists every value of the property `name`. A period counts by its start. */
export function readTimes(component, name, zones) {
  return component.getAllProperties(name).flatMap((property) => {
    const [, parameters, , ...values] = property.toJSON();
    return values.map((value) =>
      parseTime([value].flat()[0], parameters.tzid, zones),
    );
  });
}

export function formatTimeInZone({ value, tz }, timeZone) {
  if (!tz) return formatZonedTime(`${value}T00:00:00`, timeZone);
  const zonedTime = formatZonedTime(value, tz);
  return tz === timeZone ? zonedTime : formatZonedTime(zonedTime, timeZone);
}

/** The date of the occurrence of `schedule` that `time` refers to. */
export function getOccurrenceDate(time, schedule) {
  if (time.tz && !isAllDay(schedule)) {
    return formatTimeInZone(time, schedule.tz).slice(0, 10);
  }
  if (time.tz !== "UTC") return time.value.slice(0, 10);
  // Exchange refers to an all-day occurrence by its local midnight, written in UTC.
  return new Date(Date.parse(formatTimeInZone(time, "UTC")) + 13 * HOUR_MS)
    .toISOString()
    .slice(0, 10);
}

function readEnd(component, start, zones) {
  const [end] = readTimes(component, "dtend", zones);
  if (end || !component.hasProperty("duration")) return end ?? start;
  const duration = String(component.getFirstPropertyValue("duration"));
  const dateTime = DateTime.fromISO(start.value, { zone: start.tz ?? "UTC" })
    .plus(Duration.fromISO(duration))
    .toUTC();
  const text = start.tz
    ? dateTime.toISO({ precision: "second" })
    : dateTime.toISODate();
  return parseTime(text, undefined, zones);
}

function readRule(component) {
  // Some programs write the same RRULE twice.
  const rules = new Set(
    component
      .getAllProperties("rrule")
      .map((property) => normalizeRule(property.toICALString())),
  );
  if (rules.size > 1 || component.hasProperty("exrule")) {
    throw createInputError(UNSUPPORTED_RULE_MESSAGE);
  }
  const [rrule] = rules;
  if (!rrule) return null;
  const message = getRuleError(rrule);
  if (message) throw createInputError(message);
  return rrule;
}

// DTEND of an all-day event is the day after it, though some programs repeat the start.
function buildAllDaySpan(start, end) {
  const [firstDate, endDate] = [start, end].map(({ value }) =>
    value.slice(0, 10),
  );
  if (endDate < firstDate) throw createInputError(END_BEFORE_START_MESSAGE);
  return {
    start: firstDate,
    end: getLaterDate(firstDate, addDays(endDate, -1)),
  };
}

function buildTimedSpan(times, tz) {
  const [start, end] = times.map((time) => formatTimeInZone(time, tz));
  if (Date.parse(end) < Date.parse(start) && end < start) {
    throw createInputError(END_BEFORE_START_MESSAGE);
  }
  return { start, end };
}

/** Reads `{ start, end, tz, rrule }` from a VEVENT. */
export function readSchedule(component, zones) {
  const [start] = readTimes(component, "dtstart", zones);
  if (!start) throw createTimeError();
  const end = readEnd(component, start, zones);
  const rrule = readRule(component);

  const hasAllDayFlag =
    component.getFirstPropertyValue("x-microsoft-cdo-alldayevent") === "TRUE";
  if (!start.tz || (hasAllDayFlag && start.value.endsWith("T00:00:00"))) {
    return { ...buildAllDaySpan(start, end), tz: zones.defaultZone, rrule };
  }
  // A routine in UTC repeats in UTC; a single event is edited in the calendar's zone.
  const tz = start.tz === "UTC" && !rrule ? zones.defaultZone : start.tz;
  return { ...buildTimedSpan([start, end], tz), tz, rrule };
}
