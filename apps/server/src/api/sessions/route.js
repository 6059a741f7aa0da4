import { Hono } from "hono";
import {
  listSessions,
  revokeOtherSessions,
  revokeSession,
} from "#api/sessions/sessions";
import { requireSession } from "#utils/guards";
import { readIdParam } from "#utils/request";

export const sessionRoutes = new Hono()
  .get("/sessions", requireSession, async (c) => {
    return c.json({ sessions: await listSessions(c.var.db, c.var.viewer) });
  })
  .delete("/sessions/current", requireSession, async (c) => {
    await revokeSession(c.var.db, c.var.viewer, c.var.viewer.sessionId);
    return c.json({});
  })
  .delete("/sessions/others", requireSession, async (c) => {
    await revokeOtherSessions(c.var.db, c.var.viewer);
    return c.json({});
  })
  .delete("/sessions/:id", requireSession, async (c) => {
    await revokeSession(c.var.db, c.var.viewer, readIdParam(c));
    return c.json({});
  });
