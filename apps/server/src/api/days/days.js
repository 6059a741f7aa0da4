import sql from "sql-template-tag";
import { QUESTIONS_BY_ID, SECRETS_BY_ID } from "#api/questions/questionBank";
import { createNotFoundError } from "#utils/errors";

export const DAY_COLUMNS = sql`
  days.id, days.date, days.question_id, days.secret_id, days.state,
  own_answer.text AS own_text, partner_answer.text AS partner_text`;

/** The FROM clause for DAY_COLUMNS. */
export function buildDaySource(viewer) {
  return sql`days
    LEFT JOIN answers own_answer
      ON own_answer.day_id = days.id AND own_answer.user_id = ${viewer.user.id}
    LEFT JOIN answers partner_answer
      ON partner_answer.day_id = days.id AND partner_answer.user_id <> ${viewer.user.id}`;
}

/** The answer lock: every reader of a day goes through this function. */
export function presentDay(viewer, row) {
  const presentAnswer = (text) => text && { text: viewer.sealer.unseal(text) };
  return {
    id: row.id,
    date: row.date,
    question: {
      id: row.questionId,
      text: QUESTIONS_BY_ID.get(row.questionId).text,
    },
    secretText: SECRETS_BY_ID.get(row.secretId).text,
    state: row.state,
    myAnswer: presentAnswer(row.ownText),
    partnerAnswered: row.partnerText !== null,
    partnerAnswer:
      row.state === "unlocked" ? presentAnswer(row.partnerText) : null,
  };
}

export async function getDay(db, viewer, dayId) {
  const row = await db.queryRow(sql`
    SELECT ${DAY_COLUMNS} FROM ${buildDaySource(viewer)}
    WHERE days.id = ${dayId} AND days.couple_id = ${viewer.couple.id}`);
  if (!row) throw createNotFoundError();
  return presentDay(viewer, row);
}
