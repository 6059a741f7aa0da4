import { countdownSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { saveCountdown } from "#api/countdown/countdown";
import { createWriteHandler } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";

export const countdownRoutes = new Hono().put(
  "/countdown",
  requireCouple,
  createWriteHandler(saveCountdown, countdownSchema),
);
