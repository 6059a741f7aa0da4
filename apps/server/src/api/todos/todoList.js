import sql from "sql-template-tag";
import { presentTodo } from "#api/todos/todos";
import { buildPage, PAGE_SIZE } from "#utils/paging";

// The app keeps only the first page offline, so that page holds any realistic open list whole.
const OPEN_PAGE_SIZE = 300;

function buildOpenCondition(cursor) {
  if (!cursor) return sql`true`;
  if (cursor.done) return sql`false`;
  return sql`(created_at, id) < (${cursor.sortedAt}, ${cursor.id})`;
}

function buildDoneCondition(cursor) {
  if (!cursor?.done) return sql`true`;
  return sql`(done_at, id) < (${cursor.sortedAt}, ${cursor.id})`;
}

/** Lists open to-dos, newest first, and then done ones, last ticked first. */
export async function listTodos(db, viewer, cursor) {
  const source = sql`todos WHERE couple_id = ${viewer.couple.id} AND deleted_at IS NULL`;
  // One statement, so that a to-do ticked meanwhile appears in exactly one of the two parts.
  const candidates = await db.query(sql`
    (SELECT *, false AS done, created_at AS sorted_at FROM ${source}
      AND done_at IS NULL AND ${buildOpenCondition(cursor)}
      ORDER BY created_at DESC, id DESC LIMIT ${OPEN_PAGE_SIZE + 1})
    UNION ALL
    (SELECT *, true, done_at FROM ${source}
      AND done_at IS NOT NULL AND ${buildDoneCondition(cursor)}
      ORDER BY todos.done_at DESC, id DESC LIMIT ${PAGE_SIZE + 1})
    ORDER BY done, sorted_at DESC, id DESC`);

  const openCount = candidates.filter((row) => !row.done).length;
  const { rows, nextCursor } = buildPage(
    candidates,
    ({ done, sortedAt, id }) => ({ done, sortedAt, id }),
    openCount > OPEN_PAGE_SIZE ? OPEN_PAGE_SIZE : openCount + PAGE_SIZE,
  );
  return { todos: rows.map((row) => presentTodo(viewer, row)), nextCursor };
}
