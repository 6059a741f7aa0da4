import { randomUUID } from "node:crypto";
import sql from "sql-template-tag";
import { publishCalendarChange } from "#api/events/events";

/** Drops the series that were exported from this calendar and are still in it. */
async function removeOwnExports(tx, viewer, series) {
  const exportedIds = series
    .map(({ exportedId }) => exportedId)
    .filter(Boolean);
  if (exportedIds.length === 0) return series;
  const rows = await tx.query(sql`
    SELECT id FROM events WHERE id = ANY(${exportedIds}) AND couple_id = ${viewer.couple.id}`);
  const storedIds = new Set(rows.map(({ id }) => id));
  return series.filter(({ exportedId }) => !storedIds.has(exportedId));
}

/** Pairs each entry with its row from an earlier import, and finds the rows that the file dropped. */
async function matchStoredRows(tx, series) {
  // The UID hashes are keyed per couple and importer, so they match nobody else's rows.
  const rows = await tx.query(sql`
    SELECT id, import_uid AS uid, import_instance AS instance, import_digest AS digest FROM events
    WHERE import_uid = ANY(${series.map(({ uid }) => uid)})`);
  const rowsByKey = new Map(rows.map((row) => [row.uid + row.instance, row]));
  const entries = series.flatMap(({ uid, entries }) =>
    entries.map((entry) => ({
      ...entry,
      uid,
      row: rowsByKey.get(uid + entry.instance),
    })),
  );
  const matchedRows = new Set(entries.map(({ row }) => row));
  const completeUids = new Set(
    series.filter(({ isComplete }) => isComplete).map(({ uid }) => uid),
  );
  const droppedIds = rows
    .filter((row) => completeUids.has(row.uid) && !matchedRows.has(row))
    .map(({ id }) => id);
  return { entries, droppedIds };
}

/** An update keeps what was written in the app: note, owner, skips and an edited title or `busy`. */
async function upsertEntries(tx, viewer, entries) {
  const { couple, user, sealer, now } = viewer;
  const records = entries.map(({ row, title, ...entry }) => ({
    ...entry,
    id: row?.id ?? randomUUID(),
    title: sealer.seal(title),
  }));
  const singleEvents = records.filter(({ schedule }) => !schedule.rrule);
  await tx.query(sql`
    DELETE FROM event_skips WHERE event_id = ANY(${records.map(({ id }) => id)})
      AND (imported OR event_id = ANY(${singleEvents.map(({ id }) => id)}))`);
  await tx.query(sql`
    WITH records AS (
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(records)}) AS record (
        id uuid, title text, busy boolean, schedule jsonb, "firstDate" date, "lastDate" date,
        uid text, instance text, digest text, "skippedDates" date[])
    ), upserted AS (
      INSERT INTO events (id, couple_id, author_id, owner_id, created_at, title, busy, schedule,
        first_date, last_date, import_uid, import_instance, import_digest)
      SELECT id, ${couple.id}, ${user.id}, ${user.id}, ${now}, title, busy, schedule,
        "firstDate", "lastDate", uid, instance, digest
      FROM records
      ON CONFLICT (id) DO UPDATE SET
        title = CASE WHEN events.field_versions ? 'title' THEN events.title ELSE excluded.title END,
        busy = CASE WHEN events.field_versions ? 'busy' THEN events.busy ELSE excluded.busy END,
        schedule = excluded.schedule, first_date = excluded.first_date,
        last_date = excluded.last_date, import_digest = excluded.import_digest
    )
    INSERT INTO event_skips (event_id, date, imported)
    SELECT id, unnest("skippedDates"), true FROM records
    ON CONFLICT DO NOTHING`);
}

async function importBatch(tx, viewer, batch) {
  const series = await removeOwnExports(tx, viewer, batch);
  const { entries, droppedIds } = await matchStoredRows(tx, series);
  const changedEntries = entries.filter(
    ({ row, digest }) => row?.digest !== digest,
  );
  await tx.query(sql`DELETE FROM events WHERE id = ANY(${droppedIds})`);
  await upsertEntries(tx, viewer, changedEntries);

  const addedCount = changedEntries.filter(({ row }) => !row).length;
  const ownExportCount = batch.length - series.length;
  return {
    addedCount,
    updatedCount: changedEntries.length - addedCount,
    unchangedCount: entries.length - changedEntries.length + ownExportCount,
    removedCount: droppedIds.length,
  };
}

/** Stores the result of `parseCalendarFile` as the viewer's own events. */
export async function importCalendar(
  tx,
  viewer,
  { batches, leftOut, leftOutCount },
) {
  const totals = {
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 0,
    removedCount: 0,
  };
  for (const batch of batches) {
    const counts = await importBatch(tx, viewer, JSON.parse(batch));
    for (const name of Object.keys(totals)) totals[name] += counts[name];
  }
  await publishCalendarChange(tx, viewer);
  return { ...totals, leftOutCount, leftOut };
}

export async function deleteImportedEvents(tx, viewer) {
  const result = await tx.queryRow(sql`
    WITH deleted AS (
      DELETE FROM events
      WHERE couple_id = ${viewer.couple.id} AND author_id = ${viewer.user.id}
        AND import_uid IS NOT NULL
      RETURNING id
    )
    SELECT count(*) AS removed_count FROM deleted`);
  await publishCalendarChange(tx, viewer);
  return result;
}
