import { Hono } from "hono";

export const questionRoutes = new Hono();
