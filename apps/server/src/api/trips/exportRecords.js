import sql from "sql-template-tag";
import { presentTrip } from "#api/trips/trips";
import { presentOwnFields } from "#utils/ownFields";

export async function exportTrips(db, viewer, { ownOnly }) {
  const rows = await db.query(sql`
    SELECT * FROM trips WHERE couple_id = ${viewer.couple.id} ORDER BY start_date, id`);

  function presentRow(row) {
    const { id, title, start, end, stops } = presentTrip(viewer, row);
    return { id, title, startDate: start, endDate: end, stops };
  }

  return {
    trips: ownOnly
      ? presentOwnFields(viewer, rows, presentRow)
      : rows.map(presentRow),
  };
}
