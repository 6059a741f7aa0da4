import { addDays } from "@twomorrow/rules";
import sql from "sql-template-tag";
import {
  buildDaySource,
  DAY_COLUMNS,
  getDay,
  presentDay,
} from "#api/days/days";
import { ensureRollover } from "#api/days/rollover";
import { buildUnseenNudgeQuery } from "#api/nudges/nudges";
import {
  buildTodayPhotosQuery,
  presentTodayPhotos,
} from "#api/photos/todayPhotos";
import { getAnswerDeadline } from "#utils/coupleDay";
import { nameStatement } from "#utils/database";
import { getUtcOffsetMinutes } from "#utils/timeZones";

/** Yesterday's day with its deadline, while the viewer can still answer it on time. */
async function findOpenPreviousDay(db, viewer) {
  const { couple, user, partner, now } = viewer;
  const date = addDays(couple.currentDay, -1);
  const deadline = getAnswerDeadline(date, user.tz, partner.tz);
  if (now >= deadline) return null;

  const day = await db.queryRow(sql`
    SELECT id FROM days
    WHERE couple_id = ${couple.id} AND date = ${date}
      AND NOT EXISTS (SELECT FROM answers WHERE day_id = days.id AND user_id = ${user.id})`);
  return day ? { ...(await getDay(db, viewer, day.id)), deadline } : null;
}

/** Null while both partners' clocks show the same time. */
function getPartnerUtcOffsetMinutes({ now, user, partner }) {
  const partnerOffset = getUtcOffsetMinutes(now, partner.tz);
  return partnerOffset === getUtcOffsetMinutes(now, user.tz)
    ? null
    : partnerOffset;
}

// The most frequent read, so everything on the screen comes from one prepared statement.
export async function getToday(db, requestViewer) {
  const viewer = await ensureRollover(db, requestViewer);
  const { couple } = viewer;
  const row = await db.queryRow(
    nameStatement(
      "today",
      sql`
        SELECT ${DAY_COLUMNS},
          ${buildTodayPhotosQuery(viewer)} AS photos,
          ${buildUnseenNudgeQuery(viewer)} AS nudge
        FROM ${buildDaySource(viewer)}
        WHERE days.couple_id = ${couple.id} AND days.date = ${couple.currentDay}`,
    ),
  );
  return {
    ...presentDay(viewer, row),
    streak: couple.streak,
    harmony: couple.harmony,
    meetAt: couple.meetAt > viewer.now ? couple.meetAt : null,
    rolloverAt: couple.rolloverAt,
    partnerUtcOffsetMinutes: getPartnerUtcOffsetMinutes(viewer),
    previousDay: await findOpenPreviousDay(db, viewer),
    photos: presentTodayPhotos(viewer, row.photos),
    nudge: row.nudge,
  };
}
