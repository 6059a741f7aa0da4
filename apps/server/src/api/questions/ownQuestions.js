import sql from "sql-template-tag";
import { createConflictError, createNotFoundError } from "#utils/errors";
import { publishToUsers } from "#utils/events";
import {
  deleteRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from "#utils/records";

const TABLE = "own_questions";
const MAX_QUEUED_COUNT = 20;

/** Both partners' questions that no day has yet, oldest first. */
export function queryQueuedQuestions(db, viewer) {
  return db.query(sql`
    SELECT id, author_id, text, created_at FROM own_questions
    WHERE couple_id = ${viewer.couple.id}
      AND NOT EXISTS (SELECT FROM days WHERE own_question_id = own_questions.id)
    ORDER BY created_at, id`);
}

function presentOwnQuestion(viewer, { id, text, createdAt }) {
  return { id, text: viewer.sealer.unseal(text), createdAt };
}

/** The lock: until a question is issued, only its author knows of it. Newest first. */
export async function listOwnQuestions(db, viewer) {
  const rows = await queryQueuedQuestions(db, viewer);
  return rows
    .filter((row) => row.authorId === viewer.user.id)
    .map((row) => presentOwnQuestion(viewer, row))
    .reverse();
}

function publishToAuthor(tx, viewer, id) {
  const event = { id, resources: ["ownQuestions"] };
  return publishToUsers(tx, [viewer.user.id], event);
}

async function assertEditable(tx, viewer, id) {
  const row = await getRecord(tx, viewer, TABLE, id);
  if (row.authorId !== viewer.user.id) throw createNotFoundError();
  const queuedQuestions = await listOwnQuestions(tx, viewer);
  if (!queuedQuestions.some((question) => question.id === id)) {
    const message = "That question has already been asked.";
    throw createConflictError("question_issued", message, "text");
  }
}

export async function createOwnQuestion(tx, viewer, { id, text }) {
  const row = await insertRecord(tx, viewer, TABLE, { id, text });
  if (row.authorId !== viewer.user.id) throw createNotFoundError();
  const queuedQuestions = await listOwnQuestions(tx, viewer);
  if (queuedQuestions.length > MAX_QUEUED_COUNT) {
    const message = `You have ${MAX_QUEUED_COUNT} questions waiting. Add another once one has been asked.`;
    throw createConflictError("too_many_questions", message, "text");
  }
  await publishToAuthor(tx, viewer, row.id);
  return presentOwnQuestion(viewer, row);
}

export async function updateOwnQuestion(tx, viewer, id, { text }) {
  await assertEditable(tx, viewer, id);
  const row = await updateRecord(tx, viewer, TABLE, id, { text });
  await publishToAuthor(tx, viewer, id);
  return presentOwnQuestion(viewer, row);
}

export async function deleteOwnQuestion(tx, viewer, id) {
  await assertEditable(tx, viewer, id);
  await deleteRecord(tx, viewer, TABLE, id);
  await publishToAuthor(tx, viewer, id);
}
