import { createDateField, createIdField, flagSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { deleteFlag, flagQuestion, getFlagsPage } from "#api/flags/flags";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readCursor } from "#utils/paging";
import { readBody, readIdParam } from "#utils/request";

export const flagRoutes = new Hono()
  .get("/flags", requireCouple, async (c) => {
    const cursor = readCursor(c, {
      flaggedOn: createDateField().required(),
      id: createIdField().required(),
    });
    return c.json(await getFlagsPage(c.var.db, c.var.viewer, cursor));
  })
  .post("/flags", requireCouple, async (c) => {
    const input = await readBody(c, flagSchema);
    return respondToWrite(c, (tx, viewer) => flagQuestion(tx, viewer, input));
  })
  .delete("/flags/:id", requireCouple, (c) => {
    const id = readIdParam(c);
    return respondToWrite(c, (tx, viewer) => deleteFlag(tx, viewer, id));
  });
