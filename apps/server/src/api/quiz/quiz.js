import { addDays, QUIZ_RETAKE_DAY_COUNT } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { refreshHarmony } from "#api/harmony/harmony";
import { STATEMENTS } from "#api/quiz/questionnaire";
import { findLatestQuiz } from "#api/quiz/quizRecords";
import { computeCloseness } from "#api/quiz/scoring";
import { createConflictError } from "#utils/errors";
import { publishToCouple, publishToUsers } from "#utils/events";
import { getLocalDate } from "#utils/timeZones";

function getRetakeDate(quiz) {
  return addDays(quiz.takenOn, QUIZ_RETAKE_DAY_COUNT);
}

/** "open" while the viewer can answer, "waiting" for the partner, "finished" until the retake date. */
function getQuizState({ now, user }, quiz) {
  if (!quiz?.takenOn) return quiz?.submitted ? "waiting" : "open";
  return getLocalDate(now, user.tz) < getRetakeDate(quiz) ? "finished" : "open";
}

function selectUnfinishedQuiz(quiz) {
  return quiz?.takenOn ? undefined : quiz;
}

export async function getQuizStatus(db, viewer) {
  const quiz = await findLatestQuiz(db, viewer);
  const state = getQuizState(viewer, quiz);
  const unfinishedQuiz = selectUnfinishedQuiz(quiz);
  return {
    state,
    retakeOn: state === "finished" ? getRetakeDate(quiz) : null,
    myAnswers: unfinishedQuiz?.myAnswers ?? {},
    partnerSubmitted: unfinishedQuiz?.partnerSubmitted ?? false,
    statements: STATEMENTS.map(({ id, text }) => ({ id, text })),
  };
}

function createQuiz(tx, viewer) {
  return tx.queryRow(
    sql`INSERT INTO quizzes (couple_id) VALUES (${viewer.couple.id}) RETURNING id`,
  );
}

/** Merges `answers` into the viewer's saved ones, and starts a quiz if none is under way. */
export async function saveQuizAnswers(tx, viewer, { answers }) {
  const latestQuiz = await findLatestQuiz(tx, viewer);
  if (getQuizState(viewer, latestQuiz) !== "open") {
    const message = "You’ve finished this quiz, so it can’t be changed now.";
    throw createConflictError("quiz_locked", message);
  }
  const { id, myAnswers } =
    selectUnfinishedQuiz(latestQuiz) ?? (await createQuiz(tx, viewer));
  await tx.query(sql`
    INSERT INTO quiz_responses (quiz_id, user_id, answers)
    VALUES (${id}, ${viewer.user.id}, ${viewer.sealer.seal({ ...myAnswers, ...answers })})
    ON CONFLICT (quiz_id, user_id) DO UPDATE SET answers = excluded.answers`);
  await publishToUsers(tx, [viewer.user.id], { id, resources: ["quiz"] });
}

async function finishQuiz(tx, viewer, id) {
  await tx.query(sql`
    UPDATE quizzes SET taken_on = ${getLocalDate(viewer.now, viewer.user.tz)} WHERE id = ${id}`);
  const { myAnswers, partnerAnswers } = await findLatestQuiz(tx, viewer);
  await tx.query(sql`
    UPDATE couples SET quiz_closeness = ${computeCloseness(myAnswers, partnerAnswers)}
    WHERE id = ${viewer.couple.id}`);
  await refreshHarmony(tx, viewer);
}

/** Locks the viewer's answers. Submitting again changes nothing. */
export async function submitQuiz(tx, viewer) {
  const latestQuiz = await findLatestQuiz(tx, viewer);
  if (getQuizState(viewer, latestQuiz) !== "open") return;
  const quiz = selectUnfinishedQuiz(latestQuiz);
  if (!STATEMENTS.every(({ id }) => quiz?.myAnswers[id])) {
    const message = "Some statements still need your answer.";
    throw createConflictError("quiz_incomplete", message);
  }

  await tx.query(sql`
    UPDATE quiz_responses SET submitted = true
    WHERE quiz_id = ${quiz.id} AND user_id = ${viewer.user.id}`);
  if (quiz.partnerSubmitted) await finishQuiz(tx, viewer, quiz.id);
  await publishToCouple(tx, viewer, {
    id: quiz.id,
    resources: quiz.partnerSubmitted
      ? ["quiz", "quizResults", "today"]
      : ["quiz"],
  });
}
