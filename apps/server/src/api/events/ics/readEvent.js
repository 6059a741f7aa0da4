import {
  isAllDay,
  MAX_EVENT_TITLE_LENGTH,
  normalizeText,
  UNSUPPORTED_RULE_MESSAGE,
} from "@twomorrow/rules";
import { parseComponent } from "#api/events/ics/components";
import {
  formatTimeInZone,
  getOccurrenceDate,
  readSchedule,
  readTimes,
} from "#api/events/ics/eventTimes";
import {
  buildScheduleColumns,
  expandSchedule,
  moveSchedule,
} from "#api/events/schedules";
import { createInputError } from "#utils/errors";

const MAX_EXTRA_DATE_COUNT = 1000;

export function normalizeTitle(text) {
  return normalizeText(text.trim().slice(0, MAX_EVENT_TITLE_LENGTH));
}

function readText(component, name) {
  return String(component.getFirstPropertyValue(name) ?? "");
}

function hasKeyword(component, name, ...keywords) {
  return keywords.includes(readText(component, name).toUpperCase());
}

// Google keeps declined invitations in the file, and names a calendar by its owner's address.
function isDeclined(component, calendarName) {
  return component
    .getAllProperties("attendee")
    .some(
      (attendee) =>
        attendee.getParameter("partstat") === "DECLINED" &&
        attendee.getFirstValue() === `mailto:${calendarName}`,
    );
}

function buildExtraSchedule(schedule, time) {
  if (isAllDay(schedule) || !time.tz) {
    return moveSchedule(schedule, getOccurrenceDate(time, schedule));
  }
  const start = formatTimeInZone(time, schedule.tz);
  const durationMs = Date.parse(schedule.end) - Date.parse(schedule.start);
  const end = new Date(Date.parse(start) + durationMs).toISOString();
  return { ...schedule, start, end };
}

function isOccurrenceOf(schedule, { firstDate, schedule: extraSchedule }) {
  const [extra] = expandSchedule(extraSchedule, firstDate, firstDate);
  return expandSchedule(schedule, firstDate, firstDate).some(
    ({ start }) => start === extra.start,
  );
}

/** The schedule columns of each RDATE that `schedule` does not already cover. */
function readExtraDates(component, schedule, zones) {
  const times = readTimes(component, "rdate", zones);
  if (times.length > MAX_EXTRA_DATE_COUNT) {
    throw createInputError(UNSUPPORTED_RULE_MESSAGE);
  }
  const columnsByStart = new Map(
    times
      .map((time) => buildExtraSchedule({ ...schedule, rrule: null }, time))
      .map((extra) => [extra.start.slice(0, 19), buildScheduleColumns(extra)]),
  );
  return [...columnsByStart.values()].filter(
    (columns) => !isOccurrenceOf(schedule, columns),
  );
}

/** Reads the `source` of a VEVENT. An ApiError from here holds the reason for leaving it out. */
export function readEvent(source, { calendarName, ...zones }) {
  const component = parseComponent(source);
  if (component.getFirstProperty("recurrence-id")?.getParameter("range")) {
    throw createInputError(
      "It changes a routine from this date on, which we can’t follow.",
    );
  }
  const columns = buildScheduleColumns(readSchedule(component, zones));
  const { schedule } = columns;
  const title = normalizeTitle(readText(component, "summary"));
  return {
    uid: readText(component, "uid"),
    sequence: Number(readText(component, "sequence")),
    replacedTime: readTimes(component, "recurrence-id", zones)[0],
    cancelled: hasKeyword(component, "status", "CANCELLED"),
    private: hasKeyword(component, "class", "PRIVATE", "CONFIDENTIAL"),
    busy:
      !isDeclined(component, calendarName) &&
      !hasKeyword(component, "transp", "TRANSPARENT") &&
      !hasKeyword(component, "x-microsoft-cdo-busystatus", "FREE"),
    title,
    columns,
    extraDates: readExtraDates(component, schedule, zones),
    excludedTimes: readTimes(component, "exdate", {
      ...zones,
      defaultZone: schedule.tz,
    }),
  };
}
