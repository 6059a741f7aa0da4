import sql from "sql-template-tag";
import { dissolveCouple } from "#api/couple/formerCouples";
import { lockMembership } from "#api/couple/membership";
import { buildEmailChangeKey } from "#api/me/emailChange";
import { eraseFromSharedRecords } from "#api/me/sharedRecordErasure";
import { logRemovalFailure, removeDeletedMediaFiles } from "#api/media/cleanup";
import { CLOSE_CODE_SESSION_ENDED, disconnectSockets } from "#utils/events";

export async function deleteAccount(services, viewer) {
  await services.db.runTransaction(async (tx) => {
    const user = await lockMembership(tx, viewer.user.id);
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
      WHERE id IN (SELECT couple_id FROM couple_members WHERE user_id = ${user.id})
        AND NOT EXISTS (
          SELECT FROM couple_members WHERE couple_id = couples.id AND user_id <> ${user.id})`);
    // Foreign keys cascade to every row that this user authored.
    await tx.query(sql`DELETE FROM users WHERE id = ${user.id}`);
  });
  await removeDeletedMediaFiles(services).catch((error) =>
    logRemovalFailure(services, error),
  );
}
