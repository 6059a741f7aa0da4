import { Hono } from "hono";

export const tripRoutes = new Hono();
