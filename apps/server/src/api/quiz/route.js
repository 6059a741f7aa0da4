import { createDateField } from "@twomorrow/rules";
import { Hono } from "hono";
import { quizAnswersSchema } from "#api/quiz/questionnaire";
import { getQuizStatus, saveQuizAnswers, submitQuiz } from "#api/quiz/quiz";
import { listQuizResults } from "#api/quiz/results";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readCursor } from "#utils/paging";
import { readBody } from "#utils/request";

const CURSOR_FIELDS = { takenOn: createDateField().required() };

export const quizRoutes = new Hono()
  .get("/quiz", requireCouple, async (c) => {
    return c.json(await getQuizStatus(c.var.db, c.var.viewer));
  })
  .put("/quiz/answers", requireCouple, async (c) => {
    const input = await readBody(c, quizAnswersSchema);
    return respondToWrite(c, (tx, viewer) =>
      saveQuizAnswers(tx, viewer, input),
    );
  })
  .post("/quiz/submission", requireCouple, (c) => respondToWrite(c, submitQuiz))
  .get("/quiz/results", requireCouple, async (c) => {
    const cursor = readCursor(c, CURSOR_FIELDS);
    return c.json(await listQuizResults(c.var.db, c.var.viewer, cursor));
  });
