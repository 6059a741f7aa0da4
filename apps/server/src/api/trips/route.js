import {
  createDateField,
  createIdField,
  tripChangesSchema,
  tripSchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import {
  createTrip,
  deleteTrip,
  getTrip,
  listTrips,
  updateTrip,
} from "#api/trips/trips";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readCursor } from "#utils/paging";
import { readBody, readIdParam } from "#utils/request";

const CURSOR_FIELDS = {
  startDate: createDateField().required(),
  id: createIdField().required(),
};

export const tripRoutes = new Hono()
  .get("/trips", requireCouple, async (c) => {
    const cursor = readCursor(c, CURSOR_FIELDS);
    return c.json(await listTrips(c.var.db, c.var.viewer, cursor));
  })
  .post("/trips", requireCouple, async (c) => {
    const input = await readBody(c, tripSchema);
    return respondToWrite(c, (tx, viewer) => createTrip(tx, viewer, input));
  })
  .get("/trips/:id", requireCouple, async (c) => {
    return c.json(await getTrip(c.var.db, c.var.viewer, readIdParam(c)));
  })
  .patch("/trips/:id", requireCouple, async (c) => {
    const id = readIdParam(c);
    const changes = await readBody(c, tripChangesSchema);
    return respondToWrite(c, (tx, viewer) =>
      updateTrip(tx, viewer, id, changes),
    );
  })
  .delete("/trips/:id", requireCouple, (c) => {
    const id = readIdParam(c);
    return respondToWrite(c, (tx, viewer) => deleteTrip(tx, viewer, id));
  });
