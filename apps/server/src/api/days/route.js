import { answerSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { submitAnswer } from "#api/days/answers";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readBody, readIdParam } from "#utils/request";

export const dayRoutes = new Hono().put(
  "/days/:id/answer",
  requireCouple,
  async (c) => {
    const dayId = readIdParam(c);
    const input = await readBody(c, answerSchema);
    return respondToWrite(c, (tx, viewer) =>
      submitAnswer(tx, viewer, dayId, input),
    );
  },
);
