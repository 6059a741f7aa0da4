import { STICKERS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { createNotFoundError } from "#utils/errors";
import { publishToCouple, publishToUsers } from "#utils/events";
import { getLocalDate } from "#utils/timeZones";

// Counting stops at the metric's largest target, so its cost does not grow with history.
function buildCappedCount(metric, source) {
  const targets = STICKERS.filter((sticker) => sticker.metric === metric).map(
    (sticker) => sticker.target,
  );
  return sql`(SELECT count(*) FROM (SELECT FROM ${source} LIMIT ${Math.max(...targets)}) capped)`;
}

function countRecords(db, { couple }) {
  const trips = sql`trips WHERE couple_id = ${couple.id}`;
  const memories = sql`memories WHERE couple_id = ${couple.id} AND deleted_at IS NULL`;
  return db.queryRow(sql`
    SELECT ${buildCappedCount("trips", trips)} AS trips,
      ${buildCappedCount("memories", memories)} AS memories`);
}

/** Awards every sticker whose target is reached. Call it after a write that raises a metric. */
export async function awardStickers(tx, viewer) {
  const { couple, user, now } = viewer;
  const counts = {
    ...(await countRecords(tx, viewer)),
    streak: couple.bestStreak,
  };
  const codes = STICKERS.filter(
    ({ metric, target }) => counts[metric] >= target,
  ).map(({ code }) => code);
  const awardedRows = await tx.query(sql`
    INSERT INTO stickers (couple_id, code, earned_on)
    SELECT ${couple.id}, unnest(${codes}::text[]), ${getLocalDate(now, user.tz)}
    ON CONFLICT DO NOTHING
    RETURNING code`);
  if (awardedRows.length > 0) {
    await publishToCouple(tx, viewer, { resources: ["stickers"] });
  }
}

/** Every sticker, earned or not, with the couple's progress towards it. */
export async function listStickers(db, viewer) {
  const { couple, user } = viewer;
  const counts = { ...(await countRecords(db, viewer)), streak: couple.streak };
  const earnedRows = await db.query(sql`
    SELECT stickers.code, earned_on, views.user_id IS NOT NULL AS seen
    FROM stickers
    LEFT JOIN sticker_views views ON views.couple_id = stickers.couple_id
      AND views.code = stickers.code AND views.user_id = ${user.id}
    WHERE stickers.couple_id = ${couple.id}`);

  return STICKERS.map(({ code, metric, target }) => {
    const earnedRow = earnedRows.find((row) => row.code === code);
    if (earnedRow) return { ...earnedRow, target, progress: target };
    // A streak across an unfinished day can reach the target before it is confirmed.
    const progress = Math.min(counts[metric], target - 1);
    return { code, earnedOn: null, seen: false, target, progress };
  });
}

export async function markStickerSeen(tx, viewer, code) {
  const stickers = await listStickers(tx, viewer);
  if (!stickers.some((sticker) => sticker.code === code && sticker.earnedOn)) {
    throw createNotFoundError();
  }
  await tx.query(sql`
    INSERT INTO sticker_views (couple_id, code, user_id)
    VALUES (${viewer.couple.id}, ${code}, ${viewer.user.id})
    ON CONFLICT DO NOTHING`);
  await publishToUsers(tx, [viewer.user.id], { resources: ["stickers"] });
}
