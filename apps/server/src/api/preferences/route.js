import { Hono } from "hono";

export const preferenceRoutes = new Hono();
