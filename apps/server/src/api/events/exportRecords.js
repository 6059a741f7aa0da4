import { presentEvent, selectAllEventRows } from "#api/events/events";
import { presentExportRows } from "#utils/exportRows";

export async function exportEvents(db, viewer, options) {
  function presentRow(row) {
    const { id, title, note, ownerId, busy } = presentEvent(viewer, row);
    const schedule = { ...row.schedule, skippedDates: row.skippedDates };
    return { id, title, note, ownerId, busy, schedule };
  }

  const rows = await selectAllEventRows(db, viewer);
  return { events: presentExportRows(viewer, rows, presentRow, options) };
}
