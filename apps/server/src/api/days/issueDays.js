import { countDaysBetween } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { pickQuestion } from "#api/questions/picker";
import { loadPickerContext } from "#api/questions/pickerContext";
import { QUESTIONS, SECRETS } from "#api/questions/questionBank";
import { findActiveSignal } from "#api/questions/weights";
import { getCoupleDay } from "#utils/coupleDay";

function getSecret(pairedOn, date) {
  return SECRETS[countDaysBetween(pairedOn, date) % SECRETS.length];
}

/** Stores `question` on the couple's day of `date`, and creates that day if it is missing. */
export async function issueQuestion(tx, couple, question, { date, signals }) {
  await tx.query(sql`
    INSERT INTO days (couple_id, date, question_id, own_question_id, signal, secret_id)
    VALUES (${couple.id}, ${date}, ${question.id}, ${question.isOwn ? question.id : null},
      ${findActiveSignal(question, signals)}, ${getSecret(couple.pairedOn, date).id})
    ON CONFLICT (couple_id, date) DO UPDATE
    SET question_id = excluded.question_id, own_question_id = excluded.own_question_id,
      signal = excluded.signal`);
  await tx.query(sql`
    INSERT INTO shown_questions (couple_id, question_id, shown_on)
    VALUES (${couple.id}, ${question.id}, ${date})
    ON CONFLICT (couple_id, question_id) DO UPDATE SET shown_on = excluded.shown_on`);
}

/** Picks and stores a question for each of `dates`. */
export async function issueDays(tx, viewer, dates) {
  const today = getCoupleDay(viewer);
  const todayContext = await loadPickerContext(tx, viewer);
  // Current experiences and a partner's own question are for today, not for a missed day.
  const pastContext = { ...todayContext, signals: [], ownQuestions: [] };
  for (const date of dates) {
    const context = { ...(date === today ? todayContext : pastContext), date };
    const question = pickQuestion(QUESTIONS, context, Math.random);
    await issueQuestion(tx, viewer.couple, question, context);
    context.shownDates.set(question.id, date);
  }
}
