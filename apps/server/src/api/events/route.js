import {
  createDateField,
  eventChangesSchema,
  eventRangeSchema,
  eventSchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import * as yup from "yup";
import {
  createEvent,
  deleteEvent,
  restoreOccurrence,
  skipOccurrence,
  updateEvent,
} from "#api/events/events";
import { calendarFileRoutes } from "#api/events/ics/route";
import { listOccurrences } from "#api/events/occurrences";
import {
  createRecordWriteHandler,
  createWriteHandler,
  respondToWrite,
} from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readIdParam, readQuery, validateInput } from "#utils/request";

const skipParamsSchema = yup.object({ date: createDateField().required() });

function respondToSkipChange(c, changeSkip) {
  const id = readIdParam(c);
  const { date } = validateInput(skipParamsSchema, { ...c.req.param() });
  return respondToWrite(c, (tx, viewer) => changeSkip(tx, viewer, id, date));
}

export const eventRoutes = new Hono()
  .route("/", calendarFileRoutes)
  .get("/events", requireCouple, async (c) => {
    const range = readQuery(c, eventRangeSchema);
    return c.json(await listOccurrences(c.var.db, c.var.viewer, range));
  })
  .post("/events", requireCouple, createWriteHandler(createEvent, eventSchema))
  .patch(
    "/events/:id",
    requireCouple,
    createRecordWriteHandler(updateEvent, eventChangesSchema),
  )
  .delete("/events/:id", requireCouple, createRecordWriteHandler(deleteEvent))
  .put("/events/:id/skips/:date", requireCouple, (c) =>
    respondToSkipChange(c, skipOccurrence),
  )
  .delete("/events/:id/skips/:date", requireCouple, (c) =>
    respondToSkipChange(c, restoreOccurrence),
  );
