import { HOUR_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { createConflictError } from "#utils/errors";
import { getLocalDate } from "#utils/timeZones";

const MOOD_MAX_AGE_MS = 48 * HOUR_MS;

/** The lower of the partners' recent check-ins, or null. It must never be sent to either of them. */
export async function getCoupleMood(db, viewer) {
  const rows = await db.query(sql`
    SELECT value FROM moods
    WHERE couple_id = ${viewer.couple.id} AND written_at >= ${new Date(viewer.now - MOOD_MAX_AGE_MS)}`);
  const values = rows.map((row) => viewer.sealer.unseal(row.value));
  return values.length > 0 ? Math.min(...values) : null;
}

export async function getOwnMood(db, viewer) {
  const row = await db.queryRow(sql`
    SELECT date, value FROM moods
    WHERE couple_id = ${viewer.couple.id} AND user_id = ${viewer.user.id}`);
  return row
    ? { date: row.date, value: viewer.sealer.unseal(row.value) }
    : null;
}

/** Reads the stored consent, which may have changed since `viewer` was loaded. */
export async function getSensitiveOptIn(db, viewer) {
  const user = await db.queryRow(
    sql`SELECT sensitive_opt_in FROM users WHERE id = ${viewer.user.id}`,
  );
  return Boolean(user?.sensitiveOptIn);
}

/** Opting out also deletes the moods that the user has in former couples. */
export async function saveSensitiveOptIn(tx, { user }, isOptedIn) {
  await tx.query(
    sql`UPDATE users SET sensitive_opt_in = ${isOptedIn} WHERE id = ${user.id}`,
  );
  if (!isOptedIn) {
    await tx.query(sql`DELETE FROM moods WHERE user_id = ${user.id}`);
  }
}

export async function saveMood(tx, viewer, value) {
  const { couple, user, writtenAt } = viewer;
  if (!(await getSensitiveOptIn(tx, viewer))) {
    const message = "Turn on mood check-ins in Settings first.";
    throw createConflictError("opt_in_required", message);
  }
  await tx.query(sql`
    INSERT INTO moods (couple_id, user_id, date, value, written_at)
    VALUES (${couple.id}, ${user.id}, ${getLocalDate(writtenAt, user.tz)},
      ${viewer.sealer.seal(value)}, ${writtenAt})
    ON CONFLICT (couple_id, user_id) DO UPDATE
    SET date = excluded.date, value = excluded.value, written_at = excluded.written_at
    WHERE moods.written_at <= excluded.written_at`);
}
