import { countDaysBetween } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { QUESTIONS, SECRETS } from "#api/questions/questionBank";

const FREE_QUESTIONS = QUESTIONS.filter((question) => !question.premium);

/** Gives each of `dates`, in ascending order, its question and secret. */
export async function issueDays(tx, viewer, dates) {
  for (const date of dates) {
    const dayIndex = countDaysBetween(viewer.couple.pairedOn, date);
    const question = FREE_QUESTIONS[dayIndex % FREE_QUESTIONS.length];
    const secret = SECRETS[dayIndex % SECRETS.length];
    await tx.query(sql`
      INSERT INTO days (couple_id, date, question_id, secret_id)
      VALUES (${viewer.couple.id}, ${date}, ${question.id}, ${secret.id})`);
  }
}
