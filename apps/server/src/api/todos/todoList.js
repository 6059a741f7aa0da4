import {
  createBooleanField,
  createIdField,
  createInstantField,
} from "@twomorrow/rules";
import sql from "sql-template-tag";
import { presentTodo } from "#api/todos/todos";
import { buildPage, decodeCursor, PAGE_SIZE } from "#utils/paging";

// The app keeps only the first page offline, so that page holds any realistic open list whole.
const OPEN_PAGE_SIZE = 300;

const SORT_KEY = {
  done: createBooleanField(),
  sortedAt: createInstantField(),
  id: createIdField(),
};

function buildOpenCondition(lastRow) {
  if (!lastRow) return sql`true`;
  if (lastRow.done) return sql`false`;
  return sql`(created_at, id) < (${lastRow.sortedAt}, ${lastRow.id})`;
}

function buildDoneCondition(lastRow) {
  if (!lastRow?.done) return sql`true`;
  return sql`(done_at, id) < (${lastRow.sortedAt}, ${lastRow.id})`;
}

/** Lists open to-dos, newest first, and then done ones, last ticked first. */
export async function listTodos(db, viewer, cursor) {
  const lastRow = decodeCursor(cursor, SORT_KEY);
  const source = sql`todos WHERE couple_id = ${viewer.couple.id} AND deleted_at IS NULL`;
  // One statement, so that a to-do ticked meanwhile appears in exactly one of the two parts.
  const candidates = await db.query(sql`
    (SELECT *, false AS done, created_at AS sorted_at FROM ${source}
      AND done_at IS NULL AND ${buildOpenCondition(lastRow)}
      ORDER BY created_at DESC, id DESC LIMIT ${OPEN_PAGE_SIZE + 1})
    UNION ALL
    (SELECT *, true, done_at FROM ${source}
      AND done_at IS NOT NULL AND ${buildDoneCondition(lastRow)}
      ORDER BY todos.done_at DESC, id DESC LIMIT ${PAGE_SIZE + 1})
    ORDER BY done, sorted_at DESC, id DESC`);

  const openCount = candidates.filter((row) => !row.done).length;
  const { rows, nextCursor } = buildPage(
    candidates,
    SORT_KEY,
    openCount > OPEN_PAGE_SIZE ? OPEN_PAGE_SIZE : openCount + PAGE_SIZE,
  );
  return { todos: rows.map((row) => presentTodo(viewer, row)), nextCursor };
}
