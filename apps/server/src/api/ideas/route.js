import { Hono } from "hono";

export const ideaRoutes = new Hono();
