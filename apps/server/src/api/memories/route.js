import { Hono } from "hono";

export const memoryRoutes = new Hono();
