// CRUD for tables with the columns id, couple_id, author_id, created_at and field_versions.
// `table` and the camelCase keys of `columns` become SQL identifiers: never pass request input.
// `columns` hold plain values, which are sealed here; returned rows are as stored.
import { randomUUID } from "node:crypto";
import sql, { join, raw } from "sql-template-tag";
import { createNotFoundError } from "#utils/errors";
import { mergeFieldChanges } from "#utils/fieldVersions";
import { sealFields, unsealFields } from "#utils/sealedFields";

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

/** Returns undefined when the viewer's couple has no row with this `id`. */
export function findRecord(db, viewer, table, id) {
  return db.queryRow(sql`
    SELECT * FROM ${raw(table)} WHERE id = ${id} AND couple_id = ${viewer.couple.id}`);
}

/** Returns the row, or throws a 404. */
export async function getRecord(db, viewer, table, id) {
  const row = await findRecord(db, viewer, table, id);
  if (!row) throw createNotFoundError();
  return row;
}

/** Returns the new row, or the stored one when `columns.id` was inserted before. */
export async function insertRecord(tx, viewer, table, columns) {
  const id = columns.id ?? randomUUID();
  const entries = listColumns({
    createdAt: viewer.writtenAt,
    ...sealFields(viewer, table, columns),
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
    unsealFields(viewer, table, row),
    columns,
    viewer,
  );
  const assignments = buildAssignments({
    ...sealFields(viewer, table, acceptedChanges),
    fieldVersions,
  });
  return tx.queryRow(
    sql`UPDATE ${raw(table)} SET ${assignments} WHERE id = ${id} RETURNING *`,
  );
}

export async function deleteRecord(tx, viewer, table, id) {
  const row = await tx.queryRow(sql`
    DELETE FROM ${raw(table)} WHERE id = ${id} AND couple_id = ${viewer.couple.id}
    RETURNING *`);
  if (!row) throw createNotFoundError();
  return row;
}
