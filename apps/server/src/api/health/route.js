import { Hono } from "hono";
import sql from "sql-template-tag";

export const healthRoutes = new Hono().get("/health", async (c) => {
  await c.var.db.query(sql`SELECT 1`);
  return c.json({ status: "ok" });
});
