import sql from "sql-template-tag";
import { getAnswerDeadline } from "#utils/coupleDay";

// Covers the 31 days that one rollover can add, plus those that an offline answer can still change.
const RECOMPUTED_DAY_COUNT = 40;

/** Returns "counted", "missed", "excused", or "pending" while both can still answer on time. */
function getDayOutcome(day, { now, user, partner }) {
  const isOnTime = (member) => day.onTimeUserIds.includes(member.id);
  const hasMissed = (member, otherMember) =>
    !isOnTime(member) &&
    now >= getAnswerDeadline(day.date, member.tz, otherMember.tz);

  if (isOnTime(user) && isOnTime(partner)) return "counted";
  if (day.excused) return "excused";
  return hasMissed(user, partner) || hasMissed(partner, user)
    ? "missed"
    : "pending";
}

/** Returns `initialStreak` followed by the streak after each outcome. */
function accumulateStreaks(initialStreak, outcomes, resettingOutcomes) {
  const streaks = [initialStreak];
  for (const outcome of outcomes) {
    if (resettingOutcomes.includes(outcome)) streaks.push(0);
    else streaks.push(streaks.at(-1) + (outcome === "counted" ? 1 : 0));
  }
  return streaks;
}

/** Recomputes the couple's stored streak. Call it after an unlock and at each rollover. */
export async function refreshStreak(tx, viewer) {
  const days = await tx.query(sql`
    SELECT id, date, excused, streak_before,
      ARRAY(SELECT user_id FROM answers WHERE day_id = days.id AND on_time) AS on_time_user_ids
    FROM days WHERE couple_id = ${viewer.couple.id}
    ORDER BY date DESC LIMIT ${RECOMPUTED_DAY_COUNT}`);
  days.reverse();

  const initialStreak = days[0].streakBefore;
  const outcomes = days.map((day) => getDayOutcome(day, viewer));
  const streaks = accumulateStreaks(initialStreak, outcomes, ["missed"]);
  // A pending day may yet be missed, so a run across it is no record.
  const confirmedStreaks = accumulateStreaks(initialStreak, outcomes, [
    "missed",
    "pending",
  ]);
  const lastCountedDay = days[outcomes.lastIndexOf("counted")];

  const staleDays = days
    .map((day, index) => ({ ...day, expectedStreakBefore: streaks[index] }))
    .filter((day) => day.streakBefore !== day.expectedStreakBefore);
  for (const day of staleDays) {
    await tx.query(
      sql`UPDATE days SET streak_before = ${day.expectedStreakBefore} WHERE id = ${day.id}`,
    );
  }
  await tx.query(sql`
    UPDATE couples
    SET streak = ${streaks.at(-1)},
      best_streak = greatest(best_streak, ${Math.max(...confirmedStreaks)}),
      last_both_active = greatest(last_both_active, ${lastCountedDay?.date ?? null})
    WHERE id = ${viewer.couple.id}`);
}
