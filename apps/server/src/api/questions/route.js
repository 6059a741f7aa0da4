import { newOwnQuestionSchema, ownQuestionSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { ensureRollover } from "#api/days/rollover";
import {
  createOwnQuestion,
  deleteOwnQuestion,
  listOwnQuestions,
  updateOwnQuestion,
} from "#api/questions/ownQuestions";
import {
  createRecordWriteHandler,
  createWriteHandler,
} from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";

export const questionRoutes = new Hono()
  .get("/questions", requireCouple, async (c) => {
    const viewer = await ensureRollover(c.var.db, c.var.viewer);
    return c.json({ questions: await listOwnQuestions(c.var.db, viewer) });
  })
  .post(
    "/questions",
    requireCouple,
    createWriteHandler(createOwnQuestion, newOwnQuestionSchema),
  )
  .patch(
    "/questions/:id",
    requireCouple,
    createRecordWriteHandler(updateOwnQuestion, ownQuestionSchema),
  )
  .delete(
    "/questions/:id",
    requireCouple,
    createRecordWriteHandler(deleteOwnQuestion),
  );
