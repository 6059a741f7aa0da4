import { joinSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { unpairViewer } from "#api/couple/formerCouples";
import { createInvite, getCurrentInvite } from "#api/couple/invites";
import { joinCouple } from "#api/couple/pairing";
import { requireFinishedExports } from "#api/export/downloads";
import { requireCouple, requireSession } from "#utils/guards";
import { readBody } from "#utils/request";

export const coupleRoutes = new Hono()
  .get("/couple/invite", requireSession, async (c) => {
    return c.json(await getCurrentInvite(c.var.db, c.var.viewer));
  })
  .post("/couple/invite", requireSession, async (c) => {
    const { db, viewer } = c.var;
    return c.json(await db.runTransaction((tx) => createInvite(tx, viewer)));
  })
  .post("/couple/join", requireSession, async (c) => {
    const { code } = readBody(c, joinSchema);
    const coupleId = await joinCouple(c.var.services, c.var.viewer, code);
    return c.json({ coupleId });
  })
  .delete("/couple", requireCouple, requireFinishedExports, async (c) => {
    await c.var.db.runTransaction((tx) => unpairViewer(tx, c.var.viewer));
    return c.json({});
  });
