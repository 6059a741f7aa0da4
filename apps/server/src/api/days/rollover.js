import { addDays, getLaterDate, listDates } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { issueDays } from "#api/days/issueDays";
import { refreshStreak } from "#api/days/streak";
import { refreshHarmony } from "#api/harmony/harmony";
import { getCoupleDay, getNextRollover } from "#utils/coupleDay";
import { lockCouple } from "#utils/coupleWrites";

const MAX_BACKFILLED_DAY_COUNT = 30;

/** Creates the days up to the couple's current one and returns that date. */
export async function createMissingDays(tx, viewer) {
  const { couple, user, partner, now } = viewer;
  const currentDay = getCoupleDay(viewer);
  const firstMissingDate = getLaterDate(
    couple.currentDay ? addDays(couple.currentDay, 1) : couple.pairedOn,
    addDays(currentDay, -MAX_BACKFILLED_DAY_COUNT),
  );
  const dates = listDates(firstMissingDate, currentDay);
  if (dates.length > 0) await issueDays(tx, viewer, dates);
  await tx.query(sql`
    UPDATE couples
    SET current_day = ${currentDay}, rollover_at = ${getNextRollover(now, [user.tz, partner.tz])}
    WHERE id = ${couple.id}`);
  return currentDay;
}

/** Recomputes streak and harmony, and returns `viewer` with the stored results. */
export async function refreshIndicators(tx, viewer) {
  const currentViewer = await lockCouple(tx, viewer);
  await refreshStreak(tx, currentViewer);
  await refreshHarmony(tx, currentViewer);
  return lockCouple(tx, viewer);
}

/**
 * Brings days, streak and harmony up to date if a 07:00 has passed, and returns the current
 * viewer. Requires the couple's lock. It runs on first need, so Today never waits for a job.
 */
export async function applyRollover(tx, viewer) {
  if (viewer.now < viewer.couple.rolloverAt) return viewer;
  await createMissingDays(tx, viewer);
  return refreshIndicators(tx, viewer);
}

/** `applyRollover` for reads: it opens a transaction only when a rollover is due. */
export async function ensureRollover(db, viewer) {
  if (viewer.now < viewer.couple.rolloverAt) return viewer;
  return db.runTransaction(async (tx) =>
    applyRollover(tx, await lockCouple(tx, viewer)),
  );
}
