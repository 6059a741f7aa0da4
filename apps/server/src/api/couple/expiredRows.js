import sql, { raw } from "sql-template-tag";

/**
 * Deletes the rows of `table` that satisfy the SQL `isExpired`, under their couples' locks.
 * A couple that is already locked is left to the next run, so this neither waits nor deadlocks.
 */
export async function deleteExpiredRows(db, table, isExpired) {
  await db.query(sql`
    DELETE FROM ${raw(table)}
    WHERE ${isExpired} AND couple_id = ANY(ARRAY(
      SELECT id FROM couples WHERE id IN (SELECT couple_id FROM ${raw(table)} WHERE ${isExpired})
      FOR NO KEY UPDATE SKIP LOCKED))`);
}
