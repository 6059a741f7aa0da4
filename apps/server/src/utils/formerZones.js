// After a flight the app may report its new zone before its queued writes arrive.
import { DAY_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";

const RETENTION_MS = 7 * DAY_MS;

/** Call it with the viewer as they were before their zone changed. */
export async function saveFormerZone(tx, { couple, user, now }) {
  await tx.query(sql`
    INSERT INTO former_time_zones (couple_id, user_id, tz, ended_at)
    VALUES (${couple.id}, ${user.id}, ${user.tz}, ${now})`);
}

/** Returns `viewer` with each partner in the first zone that `rows` of `{ userId, tz }` give them. */
export function replaceZones(viewer, rows) {
  function replaceZone(member) {
    const { tz } = rows.find(({ userId }) => userId === member.id) ?? member;
    return { ...member, tz };
  }
  return {
    ...viewer,
    user: replaceZone(viewer.user),
    partner: replaceZone(viewer.partner),
  };
}

/** True when `isValid(viewer)` holds in the partners' current zones or in those at `writtenAt`. */
export async function isValidInWritingZones(tx, viewer, isValid) {
  if (isValid(viewer)) return true;
  const rows = await tx.query(sql`
    SELECT user_id, tz FROM former_time_zones
    WHERE couple_id = ${viewer.couple.id} AND ended_at > ${viewer.writtenAt}
    ORDER BY ended_at`);
  return isValid(replaceZones(viewer, rows));
}

export async function deleteExpiredZones({ db, clock }) {
  const cutoff = new Date(clock.now() - RETENTION_MS);
  await db.query(
    sql`DELETE FROM former_time_zones WHERE ended_at <= ${cutoff}`,
  );
}
