import { addDays } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { buildDaySource, DAY_COLUMNS, presentDay } from "#api/days/days";
import { ensureRollover } from "#api/days/rollover";
import { buildUnseenNudgeQuery } from "#api/nudges/nudges";
import {
  buildTodayPhotosQuery,
  presentTodayPhotos,
} from "#api/photos/todayPhotos";
import { getAnswerDeadline } from "#utils/coupleDay";
import { nameStatement } from "#utils/database";
import { getUtcOffsetMinutes } from "#utils/timeZones";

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

// The most frequent read, so everything on the screen comes from one prepared statement.
export async function getToday(db, requestViewer) {
  const viewer = await ensureRollover(db, requestViewer);
  const { couple } = viewer;
  const yesterday = findOnTimeYesterday(viewer);
  const [row, yesterdayRow] = await db.query(
    nameStatement(
      "today",
      sql`
        SELECT ${DAY_COLUMNS},
          ${buildTodayPhotosQuery(viewer)} AS photos,
          ${buildUnseenNudgeQuery(viewer)} AS nudge
        FROM ${buildDaySource(viewer)}
        WHERE days.couple_id = ${couple.id}
          AND days.date BETWEEN ${yesterday?.date ?? couple.currentDay} AND ${couple.currentDay}
        ORDER BY days.date DESC`,
    ),
  );
  return {
    ...presentDay(viewer, row),
    streak: couple.streak,
    harmony: couple.harmony,
    meetAt: couple.meetAt > viewer.now ? couple.meetAt : null,
    rolloverAt: couple.rolloverAt,
    partnerUtcOffsetMinutes: getPartnerUtcOffsetMinutes(viewer),
    previousDay:
      yesterdayRow?.ownText === null
        ? { ...presentDay(viewer, yesterdayRow), deadline: yesterday.deadline }
        : null,
    photos: presentTodayPhotos(viewer, row.photos),
    nudge: row.nudge,
  };
}
