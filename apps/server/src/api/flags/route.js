import { Hono } from "hono";

export const flagRoutes = new Hono();
