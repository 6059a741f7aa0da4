import { Hono } from "hono";

export const roundRoutes = new Hono();
