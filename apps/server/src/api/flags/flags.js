import {
  createDateField,
  createIdField,
  FREE_WRITING_QUESTION_ID,
} from "@twomorrow/rules";
import sql from "sql-template-tag";
import { swapUnsuitableQuestions } from "#api/days/swaps";
import { QUESTIONS_BY_ID } from "#api/questions/questionBank";
import { getCoupleDay } from "#utils/coupleDay";
import { createInputError, createNotFoundError } from "#utils/errors";
import { publishToUsers } from "#utils/events";
import { queryPage } from "#utils/paging";

const SORT_KEY = { flaggedOn: createDateField(), id: createIdField() };

/** A partner's own question has no `text` here: once swapped, it is locked again. */
export function presentFlag(viewer, row) {
  return {
    id: row.id,
    question: {
      id: row.questionId,
      text: QUESTIONS_BY_ID.get(row.questionId)?.text ?? null,
    },
    reason: viewer.sealer.unseal(row.reason),
    flaggedOn: row.flaggedOn,
  };
}

export function buildOwnFlagsQuery({ couple, user }) {
  return sql`
    SELECT id, question_id, reason, flagged_on FROM question_flags
    WHERE couple_id = ${couple.id} AND user_id = ${user.id}`;
}

export async function listFlags(db, viewer, cursor) {
  const { rows, nextCursor } = await queryPage(db, buildOwnFlagsQuery(viewer), {
    sortKey: SORT_KEY,
    cursor,
  });
  return { flags: rows.map((row) => presentFlag(viewer, row)), nextCursor };
}

function publishToFlagger(tx, viewer) {
  return publishToUsers(tx, [viewer.user.id], { resources: ["flags"] });
}

/** Any question that the couple was shown can be flagged, even if it was swapped meanwhile. */
export async function flagQuestion(tx, viewer, { questionId, reason }) {
  if (questionId === FREE_WRITING_QUESTION_ID) {
    throw createInputError("A blank page can’t be flagged.", "questionId");
  }
  const row = await tx.queryRow(sql`
    INSERT INTO question_flags (couple_id, user_id, question_id, reason, flagged_on)
    SELECT couple_id, ${viewer.user.id}, question_id, ${viewer.sealer.seal(reason)},
      ${getCoupleDay(viewer)}
    FROM shown_questions WHERE couple_id = ${viewer.couple.id} AND question_id = ${questionId}
    ON CONFLICT (couple_id, user_id, question_id) DO UPDATE
    SET reason = excluded.reason, flagged_on = excluded.flagged_on
    RETURNING *`);
  if (!row) throw createNotFoundError();

  const swappedDates = await swapUnsuitableQuestions(tx, viewer, questionId);
  await publishToFlagger(tx, viewer);
  return { ...presentFlag(viewer, row), swapped: swappedDates.length > 0 };
}

export async function deleteFlag(tx, viewer, id) {
  const row = await tx.queryRow(sql`
    DELETE FROM question_flags
    WHERE id = ${id} AND couple_id = ${viewer.couple.id} AND user_id = ${viewer.user.id}
    RETURNING id`);
  if (!row) throw createNotFoundError();
  await publishToFlagger(tx, viewer);
}
