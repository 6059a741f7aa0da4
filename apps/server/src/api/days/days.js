import sql from "sql-template-tag";
import { QUESTIONS_BY_ID, SECRETS_BY_ID } from "#api/questions/questionBank";
import { createNotFoundError } from "#utils/errors";

export const DAY_COLUMNS = sql`
  days.id, days.date, days.question_id, days.signal, days.secret_id, days.state,
  (SELECT ARRAY[author_id::text, text] FROM own_questions WHERE id = days.own_question_id)
    AS own_question,
  own_answer.text AS own_text, own_answer.reaction AS own_reaction, own_answer.reply AS own_reply,
  partner_answer.text AS partner_text, partner_answer.reaction AS partner_reaction,
  partner_answer.reply AS partner_reply`;

/** The FROM clause for DAY_COLUMNS. */
export function buildDaySource(userId) {
  return sql`days
    LEFT JOIN answers own_answer
      ON own_answer.day_id = days.id AND own_answer.user_id = ${userId}
    LEFT JOIN answers partner_answer
      ON partner_answer.day_id = days.id AND partner_answer.user_id <> ${userId}`;
}

/** `text` is null for a partner's own question once they have deleted their account. */
function presentQuestion(viewer, { questionId, signal, ownQuestion }) {
  const bankQuestion = QUESTIONS_BY_ID.get(questionId);
  const [authorId, sealedText] = ownQuestion ?? [null, null];
  return {
    id: questionId,
    text: bankQuestion?.text ?? viewer.sealer.unseal(sealedText),
    premium: bankQuestion?.premium ?? false,
    authorId,
    signal,
  };
}

/** The answer lock: every reader of a day goes through this function. */
export function presentDay(viewer, row) {
  const { unseal } = viewer.sealer;
  const isUnlocked = row.state === "unlocked";
  const presentAnswer = (text) => text && { text: unseal(text) };
  return {
    id: row.id,
    date: row.date,
    question: presentQuestion(viewer, row),
    secretText: SECRETS_BY_ID.get(row.secretId).text,
    state: row.state,
    myAnswer: presentAnswer(row.ownText),
    partnerAnswered: row.partnerText !== null,
    partnerAnswer: isUnlocked ? presentAnswer(row.partnerText) : null,
    myReaction: row.ownReaction,
    myReply: unseal(row.ownReply),
    partnerReaction: row.partnerReaction,
    partnerReply: unseal(row.partnerReply),
  };
}

/** The couple's days that satisfy the SQL `condition`, newest first. A null `limit` means all. */
export async function listDays(db, viewer, condition, limit = null) {
  const rows = await db.query(sql`
    SELECT ${DAY_COLUMNS} FROM ${buildDaySource(viewer.user.id)}
    WHERE days.couple_id = ${viewer.couple.id} AND ${condition}
    ORDER BY days.date DESC LIMIT ${limit}`);
  return rows.map((row) => presentDay(viewer, row));
}

export async function getDay(db, viewer, dayId) {
  const [day] = await listDays(db, viewer, sql`days.id = ${dayId}`);
  if (!day) throw createNotFoundError();
  return day;
}
