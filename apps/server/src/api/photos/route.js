import { Hono } from "hono";

export const photoRoutes = new Hono();
