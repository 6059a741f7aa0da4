import sql, { raw } from "sql-template-tag";

// Public data that only the start-up import writes.
const PLACE_TABLES = ["places", "place_names"];

/** Every row of every table, as sorted "table (values)" lines. */
export async function dumpRows(db) {
  const tables = await db.query(sql`
    SELECT tablename AS name FROM pg_tables
    WHERE schemaname = 'public' AND tablename <> ALL(${PLACE_TABLES})`);
  const lines = [];
  for (const { name } of tables) {
    const rows = await db.query(
      sql`SELECT whole_row::text AS line FROM ${raw(name)} whole_row`,
    );
    lines.push(...rows.map(({ line }) => `${name} ${line}`));
  }
  return lines.sort();
}

export function findLinesContaining(lines, searchTexts) {
  return lines.filter((line) =>
    searchTexts.some((text) => line.includes(text)),
  );
}
