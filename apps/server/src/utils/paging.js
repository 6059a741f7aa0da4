// A `sortKey` maps the camelCase columns that order a list to the yup fields of their values.
import sql, { empty, join } from "sql-template-tag";
import * as yup from "yup";
import { createInputError } from "#utils/errors";
import { buildColumnName } from "#utils/records";
import { validateInput } from "#utils/request";

export const PAGE_SIZE = 20;

function encodeCursor(row, sortKey) {
  const json = JSON.stringify(row, Object.keys(sortKey));
  return Buffer.from(json).toString("base64url");
}

/** Returns the `sortKey` values in `cursor`; undefined on the first page. */
export function decodeCursor(cursor, sortKey) {
  if (!cursor) return undefined;
  const fields = Object.entries(sortKey).map(([key, field]) => [
    key,
    field.required(),
  ]);
  try {
    const values = JSON.parse(Buffer.from(cursor, "base64url"));
    return validateInput(yup.object(Object.fromEntries(fields)), values);
  } catch {
    throw createInputError("cursor must be a nextCursor value.", "cursor");
  }
}

/** Query `pageSize + 1` rows: the extra row shows that another page exists. */
export function buildPage(rows, sortKey, pageSize = PAGE_SIZE) {
  if (rows.length <= pageSize) return { rows, nextCursor: null };
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: encodeCursor(rows[pageSize - 1], sortKey),
  };
}

/** Returns `{ rows, nextCursor }` for the page of the SELECT `statement` that follows `cursor`. */
export async function queryPage(
  db,
  statement,
  { sortKey, cursor, isAscending = false, pageSize = PAGE_SIZE },
) {
  const keys = Object.keys(sortKey);
  const columns = keys.map(buildColumnName);
  const [operator, direction] = isAscending
    ? [sql`>`, sql`ASC`]
    : [sql`<`, sql`DESC`];
  const lastRow = decodeCursor(cursor, sortKey);
  const cursorFilter = lastRow
    ? sql`WHERE (${join(columns)}) ${operator} (${join(keys.map((key) => lastRow[key]))})`
    : empty;
  // PostgreSQL flattens the subquery, so the filter and the order use its table's index.
  const rows = await db.query(sql`
    SELECT * FROM (${statement}) AS list ${cursorFilter}
    ORDER BY ${join(columns.map((column) => sql`${column} ${direction}`))}
    LIMIT ${pageSize + 1}`);
  return buildPage(rows, sortKey, pageSize);
}
