import sql from "sql-template-tag";
import { dissolveCouple } from "#api/couple/formerCouples";
import {
  lockMemberships,
  lockUserCouples,
  reloadUser,
} from "#api/couple/membership";
import { buildEmailChangeKey } from "#api/me/emailChange";
import { eraseFromSharedRecords } from "#api/me/sharedRecordErasure";
import { removeDeletedAccountFiles } from "#api/media/cleanup";
import { CLOSE_CODE_SESSION_ENDED, disconnectSockets } from "#utils/events";

/** Returns the ids of the couples that the viewer was a member of. */
async function deleteAccountRows(tx, viewer) {
  await lockMemberships(tx, [viewer.user.id]);
  const coupleIds = await lockUserCouples(tx, viewer.user.id);
  const user = await reloadUser(tx, viewer);
  await disconnectSockets(tx, {
    userIds: [user.id],
    closeCode: CLOSE_CODE_SESSION_ENDED,
  });
  if (user.coupleId) await dissolveCouple(tx, user.coupleId, viewer.now);

  await tx.query(sql`
    DELETE FROM verification_codes
    WHERE email = ${user.email} OR request_key = ${buildEmailChangeKey(viewer)}`);
  await eraseFromSharedRecords(tx, user.id);
  await tx.query(sql`
    DELETE FROM couples
    WHERE id = ANY(${coupleIds}) AND NOT EXISTS (
      SELECT FROM couple_members WHERE couple_id = couples.id AND user_id <> ${user.id})`);
  // Foreign keys cascade to every row that this user authored.
  await tx.query(sql`DELETE FROM users WHERE id = ${user.id}`);
  return coupleIds;
}

export async function deleteAccount(services, viewer) {
  const coupleIds = await services.db.runTransaction((tx) =>
    deleteAccountRows(tx, viewer),
  );
  await removeDeletedAccountFiles(services, coupleIds);
}
