import { DAY_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { deleteExpiredRows } from "#api/couple/expiredRows";
import { publishToCouple } from "#utils/events";
import { assertCoupleMember } from "#utils/members";
import { insertRecord, updateRecord } from "#utils/records";

// Long enough for an undo that was queued offline to arrive.
const DELETED_RETENTION_MS = 30 * DAY_MS;

export function presentTodo({ sealer }, row) {
  return {
    id: row.id,
    text: sealer.unseal(row.text),
    assignee: row.assigneeId,
    done: row.doneAt !== null,
    doneAt: row.doneAt,
    createdAt: row.createdAt,
  };
}

export async function createTodo(tx, viewer, { id, text, assignee }) {
  assertCoupleMember(viewer, assignee, "assignee");
  const row = await insertRecord(tx, viewer, "todos", {
    id,
    text,
    assigneeId: assignee,
  });
  await publishToCouple(tx, viewer, { id: row.id, resources: ["todos"] });
  return presentTodo(viewer, row);
}

async function updateColumns(tx, viewer, id, columns) {
  const row = await updateRecord(tx, viewer, "todos", id, columns);
  await publishToCouple(tx, viewer, { id, resources: ["todos"] });
  return row;
}

/** An edit of a deleted to-do is stored in case of an undo, and never restores it. */
export async function updateTodo(tx, viewer, id, { text, done, assignee }) {
  assertCoupleMember(viewer, assignee, "assignee");
  const row = await updateColumns(tx, viewer, id, {
    text,
    assigneeId: assignee,
    ...(done !== undefined && { doneAt: done ? viewer.writtenAt : null }),
  });
  return presentTodo(viewer, row);
}

export async function deleteTodo(tx, viewer, id) {
  await updateColumns(tx, viewer, id, { deletedAt: viewer.now });
}

export async function restoreTodo(tx, viewer, id) {
  const row = await updateColumns(tx, viewer, id, { deletedAt: null });
  return presentTodo(viewer, row);
}

export async function purgeDeletedTodos({ db, clock }) {
  const cutoff = new Date(clock.now() - DELETED_RETENTION_MS);
  await deleteExpiredRows(db, "todos", sql`deleted_at <= ${cutoff}`);
}
