import { Hono } from "hono";
import { listIdeas } from "#api/ideas/ideas";
import { requireCouple } from "#utils/guards";

export const ideaRoutes = new Hono().get("/ideas", requireCouple, async (c) =>
  c.json(await listIdeas(c.var.db, c.var.viewer)),
);
