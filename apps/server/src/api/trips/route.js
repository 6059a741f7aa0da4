import { tripChangesSchema, tripSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import {
  createTrip,
  deleteTrip,
  getTrip,
  listTrips,
  updateTrip,
} from "#api/trips/trips";
import {
  createRecordWriteHandler,
  createWriteHandler,
} from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readIdParam } from "#utils/request";

export const tripRoutes = new Hono()
  .get("/trips", requireCouple, async (c) => {
    const cursor = c.req.query("cursor");
    return c.json(await listTrips(c.var.db, c.var.viewer, cursor));
  })
  .post("/trips", requireCouple, createWriteHandler(createTrip, tripSchema))
  .get("/trips/:id", requireCouple, async (c) =>
    c.json(await getTrip(c.var.db, c.var.viewer, readIdParam(c))),
  )
  .patch(
    "/trips/:id",
    requireCouple,
    createRecordWriteHandler(updateTrip, tripChangesSchema),
  )
  .delete("/trips/:id", requireCouple, createRecordWriteHandler(deleteTrip));
