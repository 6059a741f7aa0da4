import { addDays } from "@twomorrow/rules";
import { useAnswerDraft } from "#hooks/useAnswerDraft";
import { useDay } from "#hooks/useDay";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { useAwaitedDayId } from "#hooks/useReveal";

/**
 * Yesterday's day if something of it is left for the user, as `{day, status}`, or else null.
 * The status is "revealable", "onTime" or "drafted".
 */
export function useUnfinishedYesterday({ date, previousDay }) {
  const yesterday = addDays(date, -1);
  const [draft] = useAnswerDraft(yesterday);
  const [awaitedDayId] = useAwaitedDayId(yesterday);
  const { data: day } = useDay(awaitedDayId ?? draft?.dayId);
  const isUnlocked = day?.state === "unlocked";
  const hasPendingAnswer = usePendingWrites("answer").some(
    (write) => write.recordKey === previousDay?.id,
  );

  if (awaitedDayId && isUnlocked) return { day, status: "revealable" };
  if (previousDay && !hasPendingAnswer) {
    return { day: previousDay, status: "onTime" };
  }
  return day && draft?.text && !isUnlocked ? { day, status: "drafted" } : null;
}
