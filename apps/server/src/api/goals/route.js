import { Hono } from "hono";

export const goalRoutes = new Hono();
