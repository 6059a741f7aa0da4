import { presentEvent, selectAllEventRows } from "#api/events/events";
import { presentOwnFields } from "#utils/ownFields";

export async function exportEvents(db, viewer, { ownOnly }) {
  function presentRow(row) {
    const { id, title, note, ownerId, busy } = presentEvent(viewer, row);
    const schedule = { ...row.schedule, skippedDates: row.skippedDates };
    return { id, title, note, ownerId, busy, schedule };
  }

  const rows = await selectAllEventRows(db, viewer);
  return {
    events: ownOnly
      ? presentOwnFields(viewer, rows, presentRow)
      : rows.map(presentRow),
  };
}
