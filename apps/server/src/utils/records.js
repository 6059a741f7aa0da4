// CRUD for tables with the columns id, couple_id, author_id, created_at and field_versions.
// `table` and the camelCase keys of `columns` become SQL identifiers: never pass request input.
import { randomUUID } from "node:crypto";
import sql, { join, raw } from "sql-template-tag";
import { createNotFoundError } from "#utils/errors";
import { mergeFieldChanges } from "#utils/fieldVersions";

export function buildColumnName(key) {
  return raw(`"${key.replace(/[A-Z]/g, "_$&").toLowerCase()}"`);
}

function listColumns(columns) {
  return Object.entries(columns)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ({
      name: buildColumnName(key),
      value,
    }));
}

/** Builds the list after SET, leaving out undefined values. */
export function buildAssignments(columns) {
  return join(
    listColumns(columns).map(({ name, value }) => sql`${name} = ${value}`),
  );
}

/** Returns the row, or throws a 404 when the viewer's couple has none with this `id`. */
export async function getRecord(db, viewer, table, id) {
  const row = await db.queryRow(sql`
    SELECT * FROM ${raw(table)} WHERE id = ${id} AND couple_id = ${viewer.couple.id}`);
  if (!row) throw createNotFoundError();
  return row;
}

/** Returns the new row, or the stored one when `columns.id` was inserted before. */
export async function insertRecord(tx, viewer, table, columns) {
  const id = columns.id ?? randomUUID();
  const entries = listColumns({
    createdAt: viewer.writtenAt,
    ...columns,
    id,
    coupleId: viewer.couple.id,
    authorId: viewer.user.id,
  });
  const row = await tx.queryRow(sql`
    INSERT INTO ${raw(table)} (${join(entries.map(({ name }) => name))})
    VALUES (${join(entries.map(({ value }) => value))})
    ON CONFLICT (id) DO NOTHING
    RETURNING *`);
  return row ?? getRecord(tx, viewer, table, id);
}

/** Writes each defined value of `columns` unless a later edit exists, and returns the row. */
export async function updateRecord(tx, viewer, table, id, columns) {
  const row = await getRecord(tx, viewer, table, id);
  const { acceptedChanges, fieldVersions } = mergeFieldChanges(
    row.fieldVersions,
    columns,
    viewer,
  );
  return tx.queryRow(sql`
    UPDATE ${raw(table)} SET ${buildAssignments({ ...acceptedChanges, fieldVersions })}
    WHERE id = ${id}
    RETURNING *`);
}

export async function deleteRecord(tx, viewer, table, id) {
  const row = await tx.queryRow(sql`
    DELETE FROM ${raw(table)} WHERE id = ${id} AND couple_id = ${viewer.couple.id}
    RETURNING *`);
  if (!row) throw createNotFoundError();
  return row;
}
