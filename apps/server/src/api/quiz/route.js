import { Hono } from "hono";

export const quizRoutes = new Hono();
