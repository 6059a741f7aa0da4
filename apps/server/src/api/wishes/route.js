import { Hono } from "hono";

export const wishRoutes = new Hono();
