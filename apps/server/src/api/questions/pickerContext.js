import sql from "sql-template-tag";
import { getAvoidedTopics } from "#api/preferences/avoidedTopics";
import { getCoupleMood } from "#api/preferences/moods";
import { queryQueuedQuestions } from "#api/questions/ownQuestions";
import { QUESTIONS_BY_ID } from "#api/questions/questionBank";
import { listSignals } from "#api/questions/signals";

// The server cannot judge a partner's text. Intensity 2 keeps it off low-mood days.
const OWN_QUESTION_TRAITS = { tags: [], intensity: 2, isOwn: true };

/** The picker's view of a bank question or, for any other `id`, of a partner's own. */
export function getQuestionTraits(id) {
  return QUESTIONS_BY_ID.get(id) ?? { id, ...OWN_QUESTION_TRAITS };
}

async function getShownDates(db, viewer) {
  const rows = await db.query(sql`
    SELECT question_id, shown_on FROM shown_questions WHERE couple_id = ${viewer.couple.id}`);
  return new Map(rows.map((row) => [row.questionId, row.shownOn]));
}

async function listCoupleFlags(db, viewer) {
  const rows = await db.query(sql`
    SELECT question_id, reason, flagged_on FROM question_flags
    WHERE couple_id = ${viewer.couple.id}`);
  return rows.map((row) => ({
    question: getQuestionTraits(row.questionId),
    reason: viewer.sealer.unseal(row.reason),
    flaggedOn: row.flaggedOn,
  }));
}

/** Both partners' private choices: the part of a PickerContext for `createSuitabilityFilter`. */
export async function loadPrivateChoices(db, viewer) {
  return {
    flags: await listCoupleFlags(db, viewer),
    avoidedTopics: await getAvoidedTopics(db, viewer),
    mood: await getCoupleMood(db, viewer),
  };
}

/** Loads a PickerContext without its `date`. */
export async function loadPickerContext(db, viewer) {
  const queuedRows = await queryQueuedQuestions(db, viewer);
  return {
    pairedOn: viewer.couple.pairedOn,
    premium: viewer.couple.premium,
    shownDates: await getShownDates(db, viewer),
    ...(await loadPrivateChoices(db, viewer)),
    signals: await listSignals(db, viewer),
    ownQuestions: queuedRows.map((row) => getQuestionTraits(row.id)),
  };
}
