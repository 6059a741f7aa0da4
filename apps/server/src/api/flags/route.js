import { flagSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { deleteFlag, flagQuestion, listFlags } from "#api/flags/flags";
import {
  createRecordWriteHandler,
  createWriteHandler,
} from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";

export const flagRoutes = new Hono()
  .get("/flags", requireCouple, async (c) => {
    const cursor = c.req.query("cursor");
    return c.json(await listFlags(c.var.db, c.var.viewer, cursor));
  })
  .post("/flags", requireCouple, createWriteHandler(flagQuestion, flagSchema))
  .delete("/flags/:id", requireCouple, createRecordWriteHandler(deleteFlag));
