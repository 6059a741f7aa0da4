import { Hono } from "hono";
import { quizAnswersSchema } from "#api/quiz/questionnaire";
import { getQuizStatus, saveQuizAnswers, submitQuiz } from "#api/quiz/quiz";
import { listQuizResults } from "#api/quiz/results";
import { createWriteHandler } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";

export const quizRoutes = new Hono()
  .get("/quiz", requireCouple, async (c) => {
    return c.json(await getQuizStatus(c.var.db, c.var.viewer));
  })
  .put(
    "/quiz/answers",
    requireCouple,
    createWriteHandler(saveQuizAnswers, quizAnswersSchema),
  )
  .post("/quiz/submission", requireCouple, createWriteHandler(submitQuiz))
  .get("/quiz/results", requireCouple, async (c) => {
    const cursor = c.req.query("cursor");
    return c.json(await listQuizResults(c.var.db, c.var.viewer, cursor));
  });
