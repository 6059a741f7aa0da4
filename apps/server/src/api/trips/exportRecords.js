import sql from "sql-template-tag";
import { presentTrip } from "#api/trips/trips";
import { presentExportRows } from "#utils/exportRows";

export async function exportTrips(db, viewer, options) {
  // Authorship is recorded by column name, so the dates are filtered under theirs.
  function presentRow(row) {
    const { start, end, ...trip } = presentTrip(viewer, row);
    return { ...trip, startDate: start, endDate: end };
  }

  const rows = await db.query(sql`
    SELECT * FROM trips WHERE couple_id = ${viewer.couple.id} ORDER BY start_date, id`);
  const trips = presentExportRows(viewer, rows, presentRow, options).map(
    ({ startDate, endDate, ...trip }) => ({
      ...trip,
      start: startDate,
      end: endDate,
    }),
  );
  return { trips };
}
