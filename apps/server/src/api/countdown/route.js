import { countdownSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { saveCountdown } from "#api/countdown/countdown";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readBody } from "#utils/request";

export const countdownRoutes = new Hono().put(
  "/countdown",
  requireCouple,
  async (c) => {
    const input = await readBody(c, countdownSchema);
    return respondToWrite(c, (tx, viewer) => saveCountdown(tx, viewer, input));
  },
);
