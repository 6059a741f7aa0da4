import { MINUTE_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { ApiError, createNotFoundError } from "#utils/errors";
import { publishToUsers } from "#utils/events";

const NUDGE_INTERVAL_MS = MINUTE_MS;

/** A scalar subquery for the partner's latest unseen nudge, as `{ id, sentAt }` or NULL. */
export function buildUnseenNudgeQuery(coupleId, partnerId) {
  return sql`(
    SELECT json_build_object('id', id, 'sentAt', sent_at) FROM nudges
    WHERE couple_id = ${coupleId} AND from_id = ${partnerId} AND NOT seen)`;
}

export async function getUnseenNudge(db, viewer) {
  const row = await db.queryRow(
    sql`SELECT ${buildUnseenNudgeQuery(viewer.couple.id, viewer.partner.id)} AS nudge`,
  );
  return row.nudge;
}

export async function sendNudge(tx, viewer) {
  const { couple, user, partner, now } = viewer;
  const nudge = await tx.queryRow(sql`
    INSERT INTO nudges (couple_id, from_id, to_id, sent_at)
    VALUES (${couple.id}, ${user.id}, ${partner.id}, ${now})
    ON CONFLICT (couple_id, from_id) DO UPDATE
    SET id = excluded.id, sent_at = excluded.sent_at, seen = false
    WHERE nudges.sent_at <= ${new Date(now - NUDGE_INTERVAL_MS)}
    RETURNING id, sent_at`);
  if (!nudge) {
    const message = "You’ve just sent one. You can send another in a minute.";
    throw new ApiError(429, "rate_limited", message);
  }
  await publishToUsers(tx, [partner.id], {
    type: "nudge",
    id: nudge.id,
    resources: ["today"],
  });
  return nudge;
}

export async function markNudgeSeen(tx, viewer, id) {
  const nudge = await tx.queryRow(sql`
    UPDATE nudges SET seen = true
    WHERE id = ${id} AND couple_id = ${viewer.couple.id} AND to_id = ${viewer.user.id}
    RETURNING id`);
  if (!nudge) throw createNotFoundError();
  await publishToUsers(tx, [viewer.user.id], { id, resources: ["today"] });
}
