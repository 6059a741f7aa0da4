import { addDays } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { buildDaySource, DAY_COLUMNS, presentDay } from "#api/days/days";
import { ensureRollover } from "#api/days/rollover";
import { buildUnseenNudgeQuery } from "#api/nudges/nudges";
import { buildPostsQuery, presentPhotoDay } from "#api/photos/photoDays";
import { defineBatchQuery } from "#utils/batchQueries";
import { getAnswerDeadline } from "#utils/coupleDay";
import { getUtcOffsetMinutes } from "#utils/timeZones";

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

/** Yesterday's date and deadline, or null once the viewer can no longer answer it on time. */
function findOnTimeYesterday({ couple, user, partner, now }) {
  const date = addDays(couple.currentDay, -1);
  const deadline = getAnswerDeadline(date, user.tz, partner.tz);
  return now < deadline ? { date, deadline } : null;
}

/** Null while both partners' clocks show the same time. */
function getPartnerUtcOffsetMinutes({ now, user, partner }) {
  const partnerOffset = getUtcOffsetMinutes(now, partner.tz);
  return partnerOffset === getUtcOffsetMinutes(now, user.tz)
    ? null
    : partnerOffset;
}

export async function getToday(db, requestViewer) {
  const viewer = await ensureRollover(db, requestViewer);
  const { couple, user, partner, now } = viewer;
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
    streak: couple.streak,
    harmony: couple.harmony,
    meetAt: couple.meetAt > now ? couple.meetAt : null,
    rolloverAt: couple.rolloverAt,
    partnerUtcOffsetMinutes: getPartnerUtcOffsetMinutes(viewer),
    previousDay: isYesterdayUnanswered
      ? { ...presentDay(viewer, yesterdayRow), deadline: yesterday.deadline }
      : null,
    photos: presentPhotoDay(viewer, todayRow),
    nudge: todayRow.nudge,
    ...presentDay(viewer, todayRow),
  };
}
