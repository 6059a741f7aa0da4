import sql from "sql-template-tag";
import { presentTrip } from "#api/trips/trips";
import { presentOwnFields } from "#utils/ownFields";

/** Authorship is recorded by column name, so the dates are filtered under theirs. */
function presentOwnTrips(viewer, rows) {
  return presentOwnFields(viewer, rows, (row) => {
    const { start, end, ...trip } = presentTrip(viewer, row);
    return { ...trip, startDate: start, endDate: end };
  }).map(({ startDate, endDate, ...trip }) => ({
    ...trip,
    start: startDate,
    end: endDate,
  }));
}

export async function exportTrips(db, viewer, { ownOnly }) {
  const rows = await db.query(sql`
    SELECT * FROM trips WHERE couple_id = ${viewer.couple.id} ORDER BY start_date, id`);
  return {
    trips: ownOnly
      ? presentOwnTrips(viewer, rows)
      : rows.map((row) => presentTrip(viewer, row)),
  };
}
