import sql from "sql-template-tag";
import { presentTrip } from "#api/trips/trips";
import { getFieldAuthorId } from "#utils/fieldVersions";

/** The fields of `row` that the viewer wrote, or null when there are none. */
function presentOwnFields(viewer, row) {
  const { id, title, start, end, stops } = presentTrip(viewer, row);
  const isOwn = (field) => getFieldAuthorId(row, field) === viewer.user.id;
  const fields = {
    ...(isOwn("title") && { title }),
    ...(isOwn("startDate") && { start, end }),
    ...(isOwn("stops") && { stops }),
  };
  return Object.keys(fields).length > 0 ? { id, ...fields } : null;
}

export async function exportTrips(db, viewer, { ownOnly }) {
  const rows = await db.query(sql`
    SELECT * FROM trips WHERE couple_id = ${viewer.couple.id} ORDER BY start_date, id`);
  const presentRow = ownOnly ? presentOwnFields : presentTrip;
  return { trips: rows.map((row) => presentRow(viewer, row)).filter(Boolean) };
}
