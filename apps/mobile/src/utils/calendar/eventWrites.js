// Overlays pending writes on a calendar: the `{ events, occurrences }` of GET /events.
import {
  addDays,
  countDaysBetween,
  getRuleEnd,
  isAllDay,
  isRoutineDate,
  listDates,
  parseRoutineRule,
} from "@twomorrow/rules";
import { isOnPhoneClock } from "#utils/calendar/wallTimes";
import { applyRecordWrite } from "#utils/outbox/applyRecordWrite";

const EVENT_DEFAULTS = {
  note: "",
  ownerId: null,
  busy: true,
  rrule: null,
  skippedDates: [],
};

/** Returns null for a rule that only the server can expand. */
function predictOccurrences({ id, start, end, rrule }, range) {
  const startDate = start.slice(0, 10);
  if (!rrule) return [{ eventId: id, date: startDate, start, end }];
  const routine = parseRoutineRule(rrule, startDate);
  if (!routine) return null;

  const spanDays = countDaysBetween(startDate, end.slice(0, 10));
  return listDates(addDays(range.from, -spanDays), range.to)
    .filter((date) => isRoutineDate(routine, startDate, date))
    .map((date) => ({
      eventId: id,
      date,
      start: date + start.slice(10),
      end: addDays(date, spanDays) + end.slice(10),
    }));
}

function applyEventWrite(calendar, write, range) {
  const isTarget = ({ id }) => id === write.recordKey;
  const isNewToRange =
    Boolean(write.body?.start) && !calendar.events.some(isTarget);
  const events = applyRecordWrite(calendar.events, {
    ...write,
    method: isNewToRange ? "POST" : write.method,
    meta: { ...EVENT_DEFAULTS, ...write.meta },
  });
  const event = events.find(isTarget);
  // The phone cannot convert another zone's clock, so such an event moves once the server has it.
  const predicted =
    write.body?.start &&
    event &&
    !event.isInOtherZone &&
    predictOccurrences(event, range);
  if (!predicted) return { ...calendar, events };

  const others = calendar.occurrences.filter(
    ({ eventId }) => eventId !== event.id,
  );
  return { events, occurrences: [...others, ...predicted] };
}

function applySkipWrite({ events, occurrences }, { method, meta: occurrence }) {
  const { eventId, date } = occurrence;

  function updateSkippedDates(event) {
    const otherDates = event.skippedDates.filter((other) => other !== date);
    return {
      ...event,
      skippedDates: method === "PUT" ? [...otherDates, date] : otherDates,
    };
  }

  return {
    events: events.map((event) =>
      event.id === eventId ? updateSkippedDates(event) : event,
    ),
    // An undone skip needs the occurrence back, which the server has already left out.
    occurrences: [
      ...occurrences.filter(
        (other) => other.eventId !== eventId || other.date !== date,
      ),
      occurrence,
    ],
  };
}

function isScheduled({ event, date }) {
  if (!event?.rrule) return Boolean(event);
  return (
    !event.skippedDates.includes(date) &&
    date <= (getRuleEnd(event.rrule) ?? date)
  );
}

/** Lists the occurrences around `range` after `writes`, each joined with its `event`. Idempotent. */
export function applyCalendarWrites(calendar, writes, range) {
  const storedEvents = calendar.events.map((event) => ({
    ...event,
    isInOtherZone: !isOnPhoneClock(event),
  }));
  const { events, occurrences } = writes.reduce(
    (result, write) =>
      write.kind === "eventSkip"
        ? applySkipWrite(result, write)
        : applyEventWrite(result, write, range),
    { ...calendar, events: storedEvents },
  );
  const eventsById = new Map(
    events.map((event) => [event.id, { ...event, allDay: isAllDay(event) }]),
  );
  return occurrences
    .map(({ eventId, date, start, end }) => ({
      event: eventsById.get(eventId),
      date,
      start,
      end,
    }))
    .filter(isScheduled);
}
