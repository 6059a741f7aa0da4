import { createDateField, createIdField, flagSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { deleteFlag, flagQuestion, getFlagsPage } from "#api/flags/flags";
import {
  createRecordWriteHandler,
  createWriteHandler,
} from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readCursor } from "#utils/paging";

export const flagRoutes = new Hono()
  .get("/flags", requireCouple, async (c) => {
    const cursor = readCursor(c, {
      flaggedOn: createDateField().required(),
      id: createIdField().required(),
    });
    return c.json(await getFlagsPage(c.var.db, c.var.viewer, cursor));
  })
  .post("/flags", requireCouple, createWriteHandler(flagQuestion, flagSchema))
  .delete("/flags/:id", requireCouple, createRecordWriteHandler(deleteFlag));
