// The editor groups the API's fields: `when` is { allDay, start, end } in wall times, and `routine`
// is a routine whose `weekdays` are null while they follow the start date.
import {
  buildRoutineRule,
  EMPTY_ROUTINE_MESSAGE,
  eventSchema,
  getEndError,
  getRuleEnd,
  getWeekday,
  HOUR_MS,
  isAllDay,
  parseRoutineRule,
  setRuleEnd,
} from "@twomorrow/rules";
import * as yup from "yup";
import { addToWallTime, formatWallTime } from "#utils/calendar/wallTimes";

export const NO_REPEAT = "NONE";
export const IMPORTED_REPEAT = "IMPORTED";

const DEFAULT_START_TIME = "19:00";
const NO_ROUTINE = {
  frequency: NO_REPEAT,
  interval: 1,
  weekdays: null,
  until: null,
};

export function getRoutineWeekdays(routine, startDate) {
  return routine.weekdays ?? [getWeekday(startDate)];
}

function buildTimes({ allDay, start, end }) {
  return allDay
    ? { start: start.slice(0, 10), end: end.slice(0, 10) }
    : { start, end };
}

function buildRule(routine, startDate) {
  if (routine.frequency === NO_REPEAT) return null;
  if (routine.frequency === IMPORTED_REPEAT)
    return setRuleEnd(routine.importedRule, routine.until);
  const weekdays = getRoutineWeekdays(routine, startDate);
  return buildRoutineRule({ ...routine, weekdays }, startDate);
}

/** The API's `{ start, end, rrule }` for the form's values. */
export function buildSchedule({ when, routine }) {
  return {
    ...buildTimes(when),
    rrule: buildRule(routine, when.start.slice(0, 10)),
  };
}

export function buildEventInput({ when, routine, ...details }) {
  return { ...details, ...buildSchedule({ when, routine }) };
}

function getWhenError({ when }) {
  const { start, end } = buildTimes(when);
  return getEndError(start, end);
}

function getRoutineError({ when, routine }) {
  const { frequency, weekdays, until } = routine;
  if (frequency === "WEEKLY" && weekdays?.length === 0)
    return "Choose at least one day.";
  const endsBeforeStart = until && until < when.start.slice(0, 10);
  return frequency !== NO_REPEAT && endsBeforeStart
    ? EMPTY_ROUTINE_MESSAGE
    : null;
}

function createGroupField(getError) {
  return yup.mixed().test((_value, { parent, createError }) => {
    const message = getError(parent);
    return !message || createError({ message });
  });
}

export const eventFormSchema = eventSchema.pick(["title", "note"]).shape({
  when: createGroupField(getWhenError),
  routine: createGroupField(getRoutineError),
});

function buildDefaultWhen(startDate, endDate) {
  return {
    start: `${startDate}T${DEFAULT_START_TIME}`,
    end: addToWallTime(`${endDate}T${DEFAULT_START_TIME}`, HOUR_MS),
  };
}

export function buildEmptyValues(date) {
  const when = { allDay: false, ...buildDefaultWhen(date, date) };
  return {
    title: "",
    note: "",
    ownerId: null,
    busy: true,
    when,
    routine: NO_ROUTINE,
  };
}

function readWhen({ start, end }, readWallTime) {
  if (isAllDay({ start }))
    return { allDay: true, ...buildDefaultWhen(start, end) };
  return { allDay: false, start: readWallTime(start), end: readWallTime(end) };
}

function readRoutine({ rrule, start }) {
  if (!rrule) return NO_ROUTINE;
  const startDate = start.slice(0, 10);
  const routine = parseRoutineRule(rrule, startDate);
  if (!routine) {
    return {
      ...NO_ROUTINE,
      frequency: IMPORTED_REPEAT,
      importedRule: rrule,
      until: getRuleEnd(rrule),
    };
  }
  const followsStart = routine.weekdays.join() === getWeekday(startDate);
  return followsStart ? { ...routine, weekdays: null } : routine;
}

/** The form's record for a whole `event`, on the clock of its own zone. */
export function readEventValues(event) {
  return {
    ...event,
    when: readWhen(event, (time) => time.slice(0, 16)),
    routine: readRoutine(event),
  };
}

/** The form's record for one `occurrence` of a routine, on this phone's clock. */
export function readOccurrenceValues(occurrence) {
  const { event, date } = occurrence;
  return {
    ...event,
    id: `${event.id}:${date}`,
    when: readWhen(occurrence, formatWallTime),
    routine: NO_ROUTINE,
  };
}
