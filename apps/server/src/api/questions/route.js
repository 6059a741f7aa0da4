import { newOwnQuestionSchema, ownQuestionSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { ensureRollover } from "#api/days/rollover";
import {
  createOwnQuestion,
  deleteOwnQuestion,
  listOwnQuestions,
  updateOwnQuestion,
} from "#api/questions/ownQuestions";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readBody, readIdParam } from "#utils/request";

export const questionRoutes = new Hono()
  .get("/questions", requireCouple, async (c) => {
    const viewer = await ensureRollover(c.var.db, c.var.viewer);
    return c.json({ questions: await listOwnQuestions(c.var.db, viewer) });
  })
  .post("/questions", requireCouple, async (c) => {
    const input = await readBody(c, newOwnQuestionSchema);
    return respondToWrite(c, (tx, viewer) =>
      createOwnQuestion(tx, viewer, input),
    );
  })
  .patch("/questions/:id", requireCouple, async (c) => {
    const id = readIdParam(c);
    const input = await readBody(c, ownQuestionSchema);
    return respondToWrite(c, (tx, viewer) =>
      updateOwnQuestion(tx, viewer, id, input),
    );
  })
  .delete("/questions/:id", requireCouple, (c) => {
    const id = readIdParam(c);
    return respondToWrite(c, (tx, viewer) => deleteOwnQuestion(tx, viewer, id));
  });
