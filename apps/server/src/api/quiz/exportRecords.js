import sql from "sql-template-tag";
import { STATEMENTS } from "#api/quiz/questionnaire";
import { buildQuizQuery, unsealQuiz } from "#api/quiz/quizRecords";
import { presentResults } from "#api/quiz/results";

function presentOwnAnswers({ takenOn, myAnswers }) {
  return {
    takenOn,
    answers: STATEMENTS.filter(({ id }) => id in myAnswers).map(
      ({ id, text }) => ({ statement: text, value: myAnswers[id] }),
    ),
  };
}

export async function exportQuiz(db, viewer, { ownOnly }) {
  const rows = await db.query(sql`
    ${buildQuizQuery(viewer)} AND own.answers IS NOT NULL ORDER BY taken_on DESC`);
  const quizzes = rows.map((row) => unsealQuiz(viewer, row));
  const quizAnswers = quizzes.map(presentOwnAnswers);
  if (ownOnly) return { quizAnswers };

  const finishedQuizzes = quizzes.filter((quiz) => quiz.takenOn);
  return {
    quizAnswers,
    quizResults: await presentResults(db, viewer, finishedQuizzes),
  };
}
