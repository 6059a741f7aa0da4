import * as yup from "yup";
import { countDaysBetween, isCalendarDate, isInstant } from "./dates.js";
import {
  createBooleanField,
  createDateField,
  createIdField,
  createStringField,
  createTextField,
  createTimeZoneField,
} from "./fields.js";
import { createRuleField } from "./recurrenceRules.js";

export * from "./recurrenceRules.js";
export * from "./routines.js";

export const MAX_EVENT_TITLE_LENGTH = 200;
export const MAX_EVENT_NOTE_LENGTH = 1000;
export const MAX_CALENDAR_FILE_BYTES = 10 * 1024 * 1024;
export const CALENDAR_FILE_SIZE_MESSAGE =
  "That file is over 10 MB. Export a shorter stretch of your calendar.";
export const END_BEFORE_START_MESSAGE = "The end can’t be before the start.";
export const EMPTY_ROUTINE_MESSAGE =
  "This routine would never happen. Check its days and its last day.";

const MAX_RANGE_DAY_COUNT = 400;

/** An event's start and end are dates when it lasts all day, and date-times otherwise. */
export function isAllDay({ start }) {
  return !start.includes("T");
}

/** Returns "date", "instant", "wallTime" (a date-time with no offset) or null. */
function getTimeFormat(text) {
  if (typeof text !== "string") return null;
  if (isCalendarDate(text)) return "date";
  if (isInstant(text)) return "instant";
  return isInstant(`${text}Z`) ? "wallTime" : null;
}

function createEventTimeField() {
  return createStringField().test({
    message: "That date or time doesn’t exist.",
    skipAbsent: true,
    test: (text) => getTimeFormat(text) !== null,
  });
}

/** Returns the message that says why `end` does not fit `start`, or null when it does. */
export function getEndError(start, end) {
  if ((start === undefined) !== (end === undefined)) {
    return "Give both a start and an end.";
  }
  const [startFormat, endFormat] = [start, end].map(getTimeFormat);
  if (!startFormat || !endFormat) return null;
  if (startFormat !== endFormat) {
    return "The start and the end must be written in the same format.";
  }
  const suffix = startFormat === "wallTime" ? "Z" : "";
  const isReversed = Date.parse(end + suffix) < Date.parse(start + suffix);
  return isReversed ? END_BEFORE_START_MESSAGE : null;
}

const TITLE_MESSAGE = "Give it a name.";

export const eventChangesSchema = yup.object({
  title: createTextField(MAX_EVENT_TITLE_LENGTH).min(1, TITLE_MESSAGE),
  note: createTextField(MAX_EVENT_NOTE_LENGTH).nullable(),
  ownerId: createIdField().nullable(),
  busy: createBooleanField(),
  start: createEventTimeField(),
  end: createEventTimeField().test((end, { parent, createError }) => {
    const message = getEndError(parent.start, end);
    return !message || createError({ message });
  }),
  tz: createTimeZoneField(),
  rrule: createRuleField(),
});

export const eventSchema = eventChangesSchema.shape({
  id: createIdField(),
  title: eventChangesSchema.fields.title.required(TITLE_MESSAGE),
  start: eventChangesSchema.fields.start.required("Choose when it starts."),
});

export const eventRangeSchema = yup.object({
  from: createDateField().required("from must be a YYYY-MM-DD date."),
  to: createDateField()
    .required("to must be a YYYY-MM-DD date.")
    .test({
      message: `to must be 0 to ${MAX_RANGE_DAY_COUNT} days after from.`,
      test(to, { parent }) {
        if (![parent.from, to].every(isCalendarDate)) return true;
        const dayCount = countDaysBetween(parent.from, to);
        return dayCount >= 0 && dayCount <= MAX_RANGE_DAY_COUNT;
      },
    }),
});
