import { Hono } from "hono";
import { ensureRollover } from "#api/days/rollover";
import { getHarmonyBreakdown } from "#api/harmony/harmony";
import { requireCouple } from "#utils/guards";

export const harmonyRoutes = new Hono().get(
  "/harmony",
  requireCouple,
  async (c) => {
    const viewer = await ensureRollover(c.var.db, c.var.viewer);
    return c.json(await getHarmonyBreakdown(c.var.db, viewer));
  },
);
