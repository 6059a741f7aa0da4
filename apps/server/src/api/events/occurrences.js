import { addDays, isAllDay } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { presentEvent } from "#api/events/events";
import { expandSchedule, MAX_ROUTINE_SPAN_DAYS } from "#api/events/schedules";
import { getDateInterval } from "#api/events/wallTimes";
import { nameStatement } from "#utils/database";

const MAX_EVENT_COUNT = 5000;
const MAX_OCCURRENCE_COUNT = 10_000;
// The dates of one instant in two zones differ by two days at most.
const ZONE_MARGIN_DAYS = 2;

function selectEventRows(db, viewer, from, to) {
  const statement = sql`
    SELECT id, owner_id, title, note, busy, schedule, import_uid,
      ARRAY(
        SELECT date::text FROM event_skips
        WHERE event_id = events.id
          AND date BETWEEN ${addDays(from, -MAX_ROUTINE_SPAN_DAYS)} AND ${to}
      ) AS skipped_dates
    FROM events
    WHERE couple_id = ${viewer.couple.id} AND last_date >= ${from} AND first_date <= ${to}
    ORDER BY last_date
    LIMIT ${MAX_EVENT_COUNT + 1}`;
  return db.query(nameStatement("events_in_range", statement));
}

/**
 * Loads `{ row, date, start, end }` for every occurrence that touches the dates of `range` in any
 * zone. `truncated` is true when a limit cut the list short.
 */
export async function loadOccurrences(db, viewer, range) {
  const from = addDays(range.from, -ZONE_MARGIN_DAYS);
  const to = addDays(range.to, ZONE_MARGIN_DAYS);
  const rows = await selectEventRows(db, viewer, from, to);
  const occurrences = [];
  for (const row of rows) {
    if (occurrences.length >= MAX_OCCURRENCE_COUNT) {
      return { occurrences, truncated: true };
    }
    for (const times of expandSchedule(row.schedule, from, to)) {
      if (!row.skippedDates.includes(times.date)) {
        occurrences.push({ row, ...times });
      }
    }
  }
  return { occurrences, truncated: rows.length > MAX_EVENT_COUNT };
}

/** The timestamps of `occurrence`. An all-day one is placed in `timeZone`. */
export function getOccurrenceInterval({ start, end }, timeZone) {
  return isAllDay({ start })
    ? getDateInterval(start, end, timeZone)
    : { start: Date.parse(start), end: Date.parse(end) };
}

/** An `interval` of no length counts where it starts. */
export function isOverlapping(interval, bounds) {
  return (
    interval.start < bounds.end &&
    (interval.end > bounds.start || interval.start === bounds.start)
  );
}

function compareOccurrences(first, second) {
  return (
    first.interval.start - second.interval.start ||
    second.interval.end - first.interval.end ||
    (first.row.id < second.row.id ? -1 : 1)
  );
}

/** Lists what happens on the viewer's dates in `range`, with each event's definition once. */
export async function listOccurrences(db, viewer, range) {
  const { tz } = viewer.user;
  const bounds = getDateInterval(range.from, range.to, tz);
  const loaded = await loadOccurrences(db, viewer, range);
  const events = new Map();

  function presentOccurrence({ row, date, start, end }) {
    if (!events.has(row.id)) {
      const { skippedDates } = row;
      events.set(row.id, { ...presentEvent(viewer, row), skippedDates });
    }
    const { title, allDay, ownerId } = events.get(row.id);
    return { eventId: row.id, date, start, end, allDay, title, ownerId };
  }

  const occurrences = loaded.occurrences
    .map((item) => ({ ...item, interval: getOccurrenceInterval(item, tz) }))
    .filter(({ interval }) => isOverlapping(interval, bounds))
    .sort(compareOccurrences)
    .map(presentOccurrence);
  return {
    occurrences,
    events: [...events.values()],
    truncated: loaded.truncated,
  };
}
