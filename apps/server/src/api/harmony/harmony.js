import {
  addDays,
  computeHarmony,
  computeMatchRate,
  countDaysBetween,
  getLaterDate,
} from "@twomorrow/rules";
import sql from "sql-template-tag";

const ANSWER_WINDOW_DAY_COUNT = 30;

// The window ends yesterday until today is unlocked, so an open question never lowers the rate.
function countAnsweredDays({ pairedOn, currentDay, unlockedDates }) {
  const lastDate = unlockedDates.includes(currentDay)
    ? currentDay
    : addDays(currentDay, -1);
  const firstDate = getLaterDate(
    pairedOn,
    addDays(lastDate, 1 - ANSWER_WINDOW_DAY_COUNT),
  );
  return {
    dayCount: countDaysBetween(firstDate, lastDate) + 1,
    answeredDayCount: unlockedDates.filter((date) => date >= firstDate).length,
  };
}

/** Harmony with every input of its formula; `{ harmony: null }` before the first unlock. */
export async function getHarmonyBreakdown(db, viewer) {
  const row = await db.queryRow(sql`
    SELECT paired_on, current_day, unlocked_day_count,
      finished_round_count, matched_round_count, quiz_closeness,
      ARRAY(
        SELECT date::text FROM days
        WHERE couple_id = couples.id AND state = 'unlocked'
          AND date >= current_day - ${ANSWER_WINDOW_DAY_COUNT}::integer
      ) AS unlocked_dates
    FROM couples WHERE id = ${viewer.couple.id}`);
  if (row.unlockedDayCount === 0) return { harmony: null };

  const { finishedRoundCount, matchedRoundCount, quizCloseness } = row;
  const { dayCount, answeredDayCount } = countAnsweredDays(row);
  return {
    ...computeHarmony({
      answerRate: answeredDayCount / dayCount,
      matchRate: computeMatchRate(row),
    }),
    answeredDayCount,
    dayCount,
    matchedRoundCount,
    finishedRoundCount,
    quizCloseness,
  };
}

/** Recomputes the couple's stored harmony. Requires the couple's lock. */
export async function refreshHarmony(tx, viewer) {
  const { harmony } = await getHarmonyBreakdown(tx, viewer);
  await tx.query(
    sql`UPDATE couples SET harmony = ${harmony} WHERE id = ${viewer.couple.id}`,
  );
}
