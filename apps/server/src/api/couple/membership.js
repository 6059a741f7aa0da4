import sql from "sql-template-tag";
import { createConflictError, createSessionError } from "#utils/errors";

/**
 * Serializes invites, pairing, unpairing and account deletion, and returns the user's row as it
 * is under that lock. These are rare and span several users, so one lock rules out deadlocks.
 */
export async function lockMembership(tx, userId) {
  await tx.query(sql`SELECT pg_advisory_xact_lock(hashtext('membership'))`);
  const user = await tx.queryRow(
    sql`SELECT id, email, tz, birth_date, couple_id FROM users WHERE id = ${userId}`,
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
