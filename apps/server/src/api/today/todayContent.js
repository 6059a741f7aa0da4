import { addDays, MINUTE_MS } from "@twomorrow/rules";
import { LRUCache } from "lru-cache";
import sql from "sql-template-tag";
import { buildDaySource, DAY_COLUMNS, presentDay } from "#api/days/days";
import { buildUnseenNudgeQuery } from "#api/nudges/nudges";
import { buildPostsQuery, presentPhotoDay } from "#api/photos/photoDays";
import { defineBatchQuery } from "#utils/batchQueries";
import { getAnswerDeadline } from "#utils/coupleDay";

const RECENT_DAYS_QUERY = defineBatchQuery(
  "today",
  {
    coupleId: "uuid",
    userId: "uuid",
    partnerId: "uuid",
    firstDate: "date",
    currentDay: "date",
  },
  ({ coupleId, userId, partnerId, firstDate, currentDay }) => sql`
    SELECT ${DAY_COLUMNS},
      ${buildPostsQuery(coupleId, currentDay)} AS posts,
      ${buildUnseenNudgeQuery(coupleId, partnerId)} AS nudge
    FROM ${buildDaySource(userId)}
    WHERE days.couple_id = ${coupleId} AND days.date BETWEEN ${firstDate} AND ${currentDay}`,
);

// Keyed by session, because content depends on the viewer and holds that session's signed URLs.
// The expiry bounds how long unsealed text stays in memory.
const contentCache = new LRUCache({
  max: 10_000,
  ttl: 30 * MINUTE_MS,
  ttlAutopurge: true,
});

/** Yesterday's date and deadline, or null once the viewer can no longer answer it on time. */
function findOnTimeYesterday({ couple, user, partner, now }) {
  const date = addDays(couple.currentDay, -1);
  const deadline = getAnswerDeadline(date, user.tz, partner.tz);
  return now < deadline ? { date, deadline } : null;
}

async function loadTodayContent(db, viewer) {
  const { couple, user, partner } = viewer;
  const yesterday = findOnTimeYesterday(viewer);
  const rows = await db.queryInBatch(RECENT_DAYS_QUERY, {
    coupleId: couple.id,
    userId: user.id,
    partnerId: partner.id,
    firstDate: yesterday?.date ?? couple.currentDay,
    currentDay: couple.currentDay,
  });
  const todayRow = rows.find(({ date }) => date === couple.currentDay);
  const yesterdayRow = rows.find((row) => row !== todayRow);
  const isYesterdayUnanswered = yesterdayRow?.ownText === null;
  return {
    previousDay: isYesterdayUnanswered
      ? { ...presentDay(viewer, yesterdayRow), deadline: yesterday.deadline }
      : null,
    photos: presentPhotoDay(viewer, todayRow),
    nudge: todayRow.nudge,
    ...presentDay(viewer, todayRow),
  };
}

/**
 * The day, photos and nudge. Every write and rollover increments `couple.revision`, and the guard
 * reads it on each request, so a cached value is never stale, whichever process took the write.
 */
export async function getTodayContent(db, viewer) {
  const version = `${viewer.couple.id} ${viewer.couple.revision}`;
  const cached = contentCache.get(viewer.sessionId);
  if (cached?.version === version) return cached.content;

  const content = await loadTodayContent(db, viewer);
  contentCache.set(viewer.sessionId, { version, content });
  return content;
}
