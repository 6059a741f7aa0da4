import { Hono } from "hono";
import { getUnseenNudge, markNudgeSeen, sendNudge } from "#api/nudges/nudges";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readIdParam } from "#utils/request";

export const nudgeRoutes = new Hono()
  .get("/nudges", requireCouple, async (c) => {
    return c.json({ nudge: await getUnseenNudge(c.var.db, c.var.viewer) });
  })
  .post("/nudges", requireCouple, (c) => respondToWrite(c, sendNudge))
  .put("/nudges/:id/seen", requireCouple, (c) => {
    const id = readIdParam(c);
    return respondToWrite(c, (tx, viewer) => markNudgeSeen(tx, viewer, id));
  });
