import { Hono } from "hono";

export const stickerRoutes = new Hono();
