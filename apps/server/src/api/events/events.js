import { isAllDay } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { alignSchedule, buildScheduleColumns } from "#api/events/schedules";
import { createConflictError } from "#utils/errors";
import { publishToCouple } from "#utils/events";
import { assertCoupleMember } from "#utils/members";
import {
  deleteRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from "#utils/records";

const HIDDEN_TITLE = "Busy";

export function presentEvent({ sealer }, row) {
  return {
    id: row.id,
    title: sealer.unseal(row.title) || HIDDEN_TITLE,
    note: sealer.unseal(row.note) ?? "",
    ownerId: row.ownerId,
    busy: row.busy,
    imported: row.importUid !== null,
    allDay: isAllDay(row.schedule),
    ...row.schedule,
  };
}

export function publishCalendarChange(tx, viewer, id) {
  return publishToCouple(tx, viewer, { id, resources: ["events", "ideas"] });
}

/** Every event of the couple, each with all of its `skippedDates`. */
export function selectAllEventRows(db, viewer) {
  return db.query(sql`
    SELECT *,
      ARRAY(SELECT date::text FROM event_skips WHERE event_id = events.id ORDER BY 1) AS skipped_dates
    FROM events WHERE couple_id = ${viewer.couple.id}
    ORDER BY first_date, id`);
}

function buildDetailColumns(viewer, { title, note, ownerId, busy }) {
  assertCoupleMember(viewer, ownerId, "ownerId");
  return { title, note, ownerId, busy };
}

export async function createEvent(tx, viewer, input) {
  const row = await insertRecord(tx, viewer, "events", {
    id: input.id,
    ...buildDetailColumns(viewer, input),
    ...buildScheduleColumns(alignSchedule({ tz: viewer.user.tz, ...input })),
  });
  await publishCalendarChange(tx, viewer, row.id);
  return presentEvent(viewer, row);
}

export async function updateEvent(tx, viewer, id, changes) {
  const { schedule } = await getRecord(tx, viewer, "events", id);
  const isRescheduled = Object.keys(schedule).some((field) => field in changes);
  const row = await updateRecord(tx, viewer, "events", id, {
    ...buildDetailColumns(viewer, changes),
    ...(isRescheduled &&
      buildScheduleColumns(alignSchedule({ ...schedule, ...changes }))),
  });
  // A skip left over from a routine would hide the single event that it became.
  if (!row.schedule.rrule) {
    await tx.query(sql`DELETE FROM event_skips WHERE event_id = ${id}`);
  }
  await publishCalendarChange(tx, viewer, id);
  return presentEvent(viewer, row);
}

export async function deleteEvent(tx, viewer, id) {
  await deleteRecord(tx, viewer, "events", id);
  await publishCalendarChange(tx, viewer, id);
}

export async function skipOccurrence(tx, viewer, id, date) {
  const { schedule } = await getRecord(tx, viewer, "events", id);
  if (!schedule.rrule) {
    throw createConflictError("not_a_routine", "This event doesn’t repeat.");
  }
  await tx.query(sql`
    INSERT INTO event_skips (event_id, date) VALUES (${id}, ${date}) ON CONFLICT DO NOTHING`);
  await publishCalendarChange(tx, viewer, id);
}

export async function restoreOccurrence(tx, viewer, id, date) {
  await getRecord(tx, viewer, "events", id);
  await tx.query(
    sql`DELETE FROM event_skips WHERE event_id = ${id} AND date = ${date}`,
  );
  await publishCalendarChange(tx, viewer, id);
}
