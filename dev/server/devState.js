import sql from "sql-template-tag";

// Kept in the dev database, so that dropping the database resets the clock and the demo too.
export async function loadDevState(db) {
  await db.query(
    sql`CREATE TABLE IF NOT EXISTS dev_state (clock_offset_ms bigint NOT NULL)`,
  );
  return db.queryRow(sql`SELECT clock_offset_ms FROM dev_state`);
}

export async function saveDevState(db, { clockOffsetMs }) {
  await db.query(sql`
    WITH previous AS (DELETE FROM dev_state)
    INSERT INTO dev_state (clock_offset_ms) VALUES (${clockOffsetMs})`);
}
