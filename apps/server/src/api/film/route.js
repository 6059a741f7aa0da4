import { Hono } from "hono";

export const filmRoutes = new Hono();
