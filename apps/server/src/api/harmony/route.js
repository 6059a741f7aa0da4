import { Hono } from "hono";

export const harmonyRoutes = new Hono();
