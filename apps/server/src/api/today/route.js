import { Hono } from "hono";
import { getToday } from "#api/today/today";
import { requireCouple } from "#utils/guards";

export const todayRoutes = new Hono().get(
  "/today",
  requireCouple,
  async (c) => {
    const { db, viewer } = c.var;
    return c.json(await getToday(db, viewer));
  },
);
