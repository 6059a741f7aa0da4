import { Hono } from "hono";

export const capsuleRoutes = new Hono();
