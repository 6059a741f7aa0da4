import { Hono } from "hono";

export const eventRoutes = new Hono();
