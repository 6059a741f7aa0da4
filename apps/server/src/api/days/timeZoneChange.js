import { addDays, listDates } from "@twomorrow/rules";
import sql from "sql-template-tag";
import {
  applyRollover,
  createMissingDays,
  refreshIndicators,
} from "#api/days/rollover";
import { getAnswerDeadline } from "#utils/coupleDay";
import { lockCouple } from "#utils/coupleWrites";
import { publishToCouple } from "#utils/events";
import { replaceZones, saveFormerZone } from "#utils/formerZones";

// No older day can still be on time for either partner.
const MAX_OPEN_PAST_DAY_COUNT = 2;

function listDeadlines(date, { user, partner }) {
  return [
    getAnswerDeadline(date, user.tz, partner.tz),
    getAnswerDeadline(date, partner.tz, user.tz),
  ];
}

function isShortened(date, viewerBefore, viewerAfter) {
  const deadlinesAfter = listDeadlines(date, viewerAfter);
  return listDeadlines(date, viewerBefore).some(
    (deadline, index) =>
      deadline > viewerBefore.now && deadlinesAfter[index] < deadline,
  );
}

// Partners who travel together report at once, so the zones are read again under the lock.
async function lockCoupleZones(tx, viewer) {
  const lockedViewer = await lockCouple(tx, viewer);
  const rows = await tx.query(
    sql`SELECT id AS user_id, tz FROM users WHERE couple_id = ${viewer.couple.id}`,
  );
  return replaceZones(lockedViewer, rows);
}

/** Moves the couple's day to the viewer's new `timeZone`, excusing days that it shortens or skips. */
export async function applyTimeZoneChange(tx, requestViewer, timeZone) {
  const viewer = await lockCoupleZones(tx, requestViewer);
  await saveFormerZone(tx, viewer);
  // Storing the old zone's day first keeps the couple's day from going back.
  const viewerBefore = await applyRollover(tx, viewer);
  const viewerAfter = {
    ...viewerBefore,
    user: { ...viewer.user, tz: timeZone },
    couple: { ...viewerBefore.couple, rolloverAt: viewer.now },
  };
  const currentDay = await createMissingDays(tx, viewerAfter);

  const oldestOpenDate = addDays(
    viewerBefore.couple.currentDay,
    -MAX_OPEN_PAST_DAY_COUNT,
  );
  const excusedDates = listDates(oldestOpenDate, currentDay).filter((date) =>
    isShortened(date, viewerBefore, viewerAfter),
  );
  await tx.query(sql`
    UPDATE days SET excused = true
    WHERE couple_id = ${viewer.couple.id} AND date = ANY(${excusedDates})`);

  await refreshIndicators(tx, viewerAfter);
  await publishToCouple(tx, viewer, {
    resources: ["today", "days", "capsules", "events", "ideas"],
  });
}
