import sql from "sql-template-tag";
import { presentTodo } from "#api/todos/todos";
import { getFieldAuthorId } from "#utils/fieldVersions";

export async function exportTodos(db, viewer, { ownOnly }) {
  const rows = await db.query(sql`
    SELECT * FROM todos WHERE couple_id = ${viewer.couple.id} AND deleted_at IS NULL
    ORDER BY created_at, id`);
  const todos = rows
    .filter(
      (row) => !ownOnly || getFieldAuthorId(row, "text") === viewer.user.id,
    )
    .map((row) => presentTodo(viewer, row));
  return { todos };
}
