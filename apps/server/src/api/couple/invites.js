import { randomInt } from "node:crypto";
import { HOUR_MS, INVITE_CODE_LENGTH } from "@twomorrow/rules";
import sql from "sql-template-tag";
import {
  assertCanPair,
  lockMemberships,
  reloadUser,
} from "#api/couple/membership";

const INVITE_LIFETIME_MS = 48 * HOUR_MS;
// Leaves out the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
const INVITE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY";

function generateInviteCode() {
  return Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join("");
}

export async function getCurrentInvite(db, viewer) {
  const invite = await db.queryRow(sql`
    SELECT code, expires_at FROM invites
    WHERE user_id = ${viewer.user.id} AND NOT used AND expires_at > ${viewer.now}`);
  return invite ?? { code: null, expiresAt: null };
}

/** Replaces the viewer's invite, so the previous code stops working. */
export async function createInvite(tx, viewer) {
  await lockMemberships(tx, [viewer.user.id]);
  assertCanPair(await reloadUser(tx, viewer));
  await tx.query(sql`DELETE FROM invites WHERE user_id = ${viewer.user.id}`);

  const expiresAt = new Date(viewer.now.getTime() + INVITE_LIFETIME_MS);
  let invite;
  while (!invite) {
    invite = await tx.queryRow(sql`
      INSERT INTO invites (code, user_id, expires_at)
      VALUES (${generateInviteCode()}, ${viewer.user.id}, ${expiresAt})
      ON CONFLICT (code) DO NOTHING
      RETURNING code, expires_at`);
  }
  return invite;
}
