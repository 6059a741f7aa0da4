import { HOUR_MS, QUESTION_CHANGED_MESSAGE } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { getDay } from "#api/days/days";
import { applyRollover, refreshIndicators } from "#api/days/rollover";
import { refreshStreak } from "#api/days/streak";
import { awardStickers } from "#api/stickers/stickers";
import { getAnswerDeadline } from "#utils/coupleDay";
import { createConflictError } from "#utils/errors";
import { publishToCouple } from "#utils/events";
import { isValidInWritingZones } from "#utils/formerZones";

const OFFLINE_GRACE_PERIOD_MS = 48 * HOUR_MS;

function isAnswerOnTime(tx, viewer, date) {
  const { now, writtenAt } = viewer;
  const answeredAt =
    now - writtenAt <= OFFLINE_GRACE_PERIOD_MS ? writtenAt : now;
  return isValidInWritingZones(
    tx,
    { ...viewer, writtenAt: answeredAt },
    ({ user, partner }) =>
      answeredAt < getAnswerDeadline(date, user.tz, partner.tz),
  );
}

// The later text wins, and a late edit never undoes an answer that was on time.
async function upsertAnswer(tx, viewer, day, text) {
  const isOnTime = await isAnswerOnTime(tx, viewer, day.date);
  await tx.query(sql`
    INSERT INTO answers (day_id, user_id, text, on_time, written_at)
    VALUES (${day.id}, ${viewer.user.id}, ${viewer.sealer.seal(text)},
      ${isOnTime}, ${viewer.writtenAt})
    ON CONFLICT (day_id, user_id) DO UPDATE
    SET text = CASE WHEN excluded.written_at >= answers.written_at THEN excluded.text ELSE answers.text END,
      written_at = greatest(answers.written_at, excluded.written_at),
      on_time = answers.on_time OR excluded.on_time`);
}

async function unlockDay(tx, viewer, dayId) {
  await tx.query(sql`UPDATE days SET state = 'unlocked' WHERE id = ${dayId}`);
  await tx.query(sql`
    UPDATE couples SET unlocked_day_count = unlocked_day_count + 1 WHERE id = ${viewer.couple.id}`);
  await awardStickers(tx, await refreshIndicators(tx, viewer));
}

async function markDayHalfAnswered(tx, viewer, day) {
  await tx.query(sql`UPDATE days SET state = 'half' WHERE id = ${day.id}`);
  // An offline answer can turn a missed day back into one that the partner may still finish.
  if (day.date < viewer.couple.currentDay) await refreshStreak(tx, viewer);
}

/** `questionId` is the question that was on screen; the answer is refused if it was swapped. */
export async function submitAnswer(
  tx,
  lockedViewer,
  dayId,
  { text, questionId },
) {
  const viewer = await applyRollover(tx, lockedViewer);
  const day = await getDay(tx, viewer, dayId);
  if (day.state === "unlocked") {
    const isRetry = day.myAnswer.text === text;
    if (isRetry) return day;
    const message = "You’ve both answered, so this one can’t be changed now.";
    throw createConflictError("answer_locked", message, "text");
  }
  if (questionId && questionId !== day.question.id) {
    throw createConflictError(
      "question_changed",
      QUESTION_CHANGED_MESSAGE,
      "text",
    );
  }

  await upsertAnswer(tx, viewer, day, text);
  if (day.partnerAnswered) await unlockDay(tx, viewer, dayId);
  else await markDayHalfAnswered(tx, viewer, day);

  await publishToCouple(tx, viewer, {
    type: day.partnerAnswered ? "unlocked" : "answer_submitted",
    id: dayId,
    resources: ["today", "days"],
  });
  return getDay(tx, viewer, dayId);
}
