import sql from "sql-template-tag";
import { collectRecords } from "#api/export/collectRecords";
import { getProfile } from "#api/me/profile";
import { listUnlockedMedia } from "#api/media/download";
import { createNotFoundError } from "#utils/errors";

/** An unpairing or a deletion may have committed since `viewer` was loaded. */
async function assertScopeUnchanged(tx, { couple, user }, { ownOnly }) {
  const membership = await tx.queryRow(sql`
    SELECT unpaired_at IS NOT NULL AS is_former
    FROM couple_members JOIN couples ON couples.id = couple_id
    WHERE couple_id = ${couple.id} AND user_id = ${user.id}`);
  if (membership?.isFormer !== ownOnly) throw createNotFoundError();
}

async function exportProfile(db, viewer) {
  const { id, email, name, birthDate, tz, avatar, couple } = await getProfile(
    db,
    viewer,
  );
  const { meetAt, bestStreak } = viewer.couple;
  return {
    profile: { id, email, name, birthDate, tz, avatar },
    couple: couple && { ...couple, meetAt, bestStreak },
  };
}

/** Returns `{ records, mediaByKey }` as of one instant, so that a concurrent deletion leaves no gap. */
export function readSnapshot(db, viewer, options) {
  return db.runTransaction(async (tx) => {
    await tx.query(
      sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`,
    );
    await assertScopeUnchanged(tx, viewer, options);
    const records = {
      exportedAt: viewer.now,
      ...(await exportProfile(tx, viewer)),
      ...(await collectRecords(tx, viewer, options)),
    };
    const mediaRows = await listUnlockedMedia(tx, viewer);
    return {
      records,
      mediaByKey: new Map(mediaRows.map((media) => [media.key, media])),
    };
  });
}
