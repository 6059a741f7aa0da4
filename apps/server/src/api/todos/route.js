import { Hono } from "hono";

export const todoRoutes = new Hono();
