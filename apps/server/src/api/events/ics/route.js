import {
  CALENDAR_FILE_SIZE_MESSAGE,
  createChoiceField,
  MAX_CALENDAR_FILE_BYTES,
} from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import { exportCalendar } from "#api/events/ics/exportCalendar";
import {
  deleteImportedEvents,
  importCalendar,
} from "#api/events/ics/importCalendar";
import { parseCalendarFile } from "#api/events/ics/parserPool";
import { createWriteHandler, respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readBodyBytes, readQuery } from "#utils/request";

const importQuerySchema = yup.object({
  shareTitles: createChoiceField(["true", "false"]),
});

export const calendarFileRoutes = new Hono()
  .get("/events/export", requireCouple, async (c) =>
    c.body(await exportCalendar(c.var.db, c.var.viewer), 200, {
      "Content-Type": "text/calendar; charset=utf-8",
      "Content-Disposition": 'attachment; filename="twomorrow.ics"',
    }),
  )
  .post("/events/import", requireCouple, async (c) => {
    const shareTitles = readQuery(c, importQuerySchema).shareTitles === "true";
    const bytes = await readBodyBytes(c, {
      maxBytes: MAX_CALENDAR_FILE_BYTES,
      message: CALENDAR_FILE_SIZE_MESSAGE,
    });
    const calendar = await parseCalendarFile(c.var.viewer, bytes, {
      shareTitles,
    });
    return respondToWrite(c, (tx, viewer) =>
      importCalendar(tx, viewer, calendar),
    );
  })
  .delete(
    "/events/import",
    requireCouple,
    createWriteHandler(deleteImportedEvents),
  );
