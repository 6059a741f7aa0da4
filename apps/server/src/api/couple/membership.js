// The lock order that rules out deadlocks: memberships by user id, then couples' rows by id, then
// any other row.
import sql from "sql-template-tag";
import { createConflictError, createSessionError } from "#utils/errors";

/**
 * Keeps `userIds` from inviting, pairing and being deleted until `tx` ends. The lock is advisory
 * because a couple's writes lock the users' rows after the couple's.
 */
export async function lockMemberships(tx, userIds) {
  for (const userId of userIds.toSorted()) {
    await tx.query(
      sql`SELECT pg_advisory_xact_lock(hashtextextended(${`membership:${userId}`}, 0))`,
    );
  }
}

/** Locks the rows of the current and former couples of `userId`, and returns their ids. */
export async function lockUserCouples(tx, userId) {
  const couples = await tx.query(sql`
    SELECT id FROM couples
    WHERE id IN (SELECT couple_id FROM couple_members WHERE user_id = ${userId})
    ORDER BY id FOR UPDATE`);
  return couples.map((couple) => couple.id);
}

/** Reads the viewer's row again, because it may have changed during the wait for a lock. */
export async function reloadUser(tx, viewer) {
  const user = await tx.queryRow(
    sql`SELECT id, email, tz, birth_date, couple_id FROM users WHERE id = ${viewer.user.id}`,
  );
  if (!user) throw createSessionError();
  return user;
}

export function assertCanPair(user) {
  if (user.coupleId) {
    throw createConflictError("already_paired", "You’re already paired.");
  }
  if (!user.birthDate) {
    throw createConflictError(
      "birth_date_required",
      "Add your date of birth first.",
    );
  }
}
