import { Hono } from "hono";

export const countdownRoutes = new Hono();
