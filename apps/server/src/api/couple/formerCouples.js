import { DAY_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { lockCouple } from "#utils/coupleWrites";
import { CLOSE_CODE_UNPAIRED, disconnectSockets } from "#utils/events";
import { buildCouple, COUPLE_COLUMNS } from "#utils/viewer";

const RETENTION_MS = 30 * DAY_MS;

function getRetentionCutoff(now) {
  return new Date(now - RETENTION_MS);
}

/** Ends both members' access and starts the retention period. Requires the couple's lock. */
export async function dissolveCouple(tx, coupleId, now) {
  await tx.query(
    sql`UPDATE couples SET unpaired_at = ${now} WHERE id = ${coupleId}`,
  );
  await tx.query(sql`
    UPDATE couple_members SET former_name = (SELECT name FROM users WHERE id = user_id)
    WHERE couple_id = ${coupleId}`);
  const members = await tx.query(
    sql`UPDATE users SET couple_id = NULL WHERE couple_id = ${coupleId} RETURNING id`,
  );
  await disconnectSockets(tx, {
    userIds: members.map((member) => member.id),
    closeCode: CLOSE_CODE_UNPAIRED,
  });
}

export async function unpairViewer(tx, viewer) {
  const { couple, now } = await lockCouple(tx, viewer);
  await dissolveCouple(tx, couple.id, now);
}

/** Reactivates the retained couple of both `memberIds` and returns its id, if there is one. */
export async function restoreFormerCouple(tx, memberIds, now) {
  const couple = await tx.queryRow(sql`
    UPDATE couples SET unpaired_at = NULL, rollover_at = DEFAULT
    WHERE unpaired_at > ${getRetentionCutoff(now)} AND id IN (
      SELECT couple_id FROM couple_members WHERE user_id = ANY(${memberIds})
      GROUP BY couple_id HAVING count(*) = 2)
    RETURNING id`);
  return couple?.id;
}

function queryFormerCouples(db, viewer) {
  return db.query(sql`
    SELECT ${COUPLE_COLUMNS}, couples.unpaired_at, other.former_name AS partner_name
    FROM couple_members own
    JOIN couples ON couples.id = own.couple_id
    LEFT JOIN couple_members other ON other.couple_id = own.couple_id AND other.user_id <> own.user_id
    WHERE own.user_id = ${viewer.user.id} AND couples.unpaired_at > ${getRetentionCutoff(viewer.now)}
    ORDER BY couples.unpaired_at DESC`);
}

export async function listFormerCouples(db, viewer) {
  const rows = await queryFormerCouples(db, viewer);
  return rows.map((row) => ({
    id: row.coupleId,
    partnerName: row.partnerName,
    deletesAt: new Date(row.unpairedAt.getTime() + RETENTION_MS),
  }));
}

/** Returns `viewer` in their former couple `coupleId` (default: the latest) with no partner, or null. */
export async function loadFormerCoupleViewer(
  { db, keyring },
  viewer,
  coupleId,
) {
  const rows = await queryFormerCouples(db, viewer);
  const row = rows.find(
    (candidate) => !coupleId || candidate.coupleId === coupleId,
  );
  if (!row) return null;
  return {
    ...viewer,
    partner: null,
    couple: buildCouple(row, viewer.now),
    sealer: keyring.getCoupleSealer(row.wrappedKey),
  };
}

/**
 * Foreign keys cascade to every row of the couple. Each statement locks one couple, so it cannot
 * deadlock with an account deletion; a couple that is locked is left to the next run.
 */
export async function purgeFormerCouples({ db, clock }) {
  const cutoff = getRetentionCutoff(clock.now());
  let purgedCouple;
  do {
    purgedCouple = await db.queryRow(sql`
      DELETE FROM couples
      WHERE id = (SELECT id FROM couples WHERE unpaired_at <= ${cutoff} LIMIT 1 FOR UPDATE SKIP LOCKED)
      RETURNING id`);
  } while (purgedCouple);
}
