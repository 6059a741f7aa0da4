import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useDraft } from "#hooks/useDraft";
import { useIsForeground } from "#hooks/useIsForeground";
import { useServices } from "#hooks/useServices";

/** Holds the id of the day of `date` from the user's answer until they have seen the unlock. */
export function useAwaitedDayId(date) {
  return useDraft(`awaited-day:${date}`, null);
}

/** True when this is the first time that the user sees `day` unlocked after answering it. */
export function useReveal(day) {
  const { haptics } = useServices();
  const [awaitedDayId, setAwaitedDayId, clearAwaitedDayId] = useAwaitedDayId(
    day.date,
  );
  const [hasRevealed, setHasRevealed] = useState(false);
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const isUnlocked = day.state === "unlocked";
  const isWaiting = Boolean(day.myAnswer) && !isUnlocked;
  const shouldReveal = isUnlocked && isVisible && awaitedDayId !== null;

  useEffect(() => {
    if (isWaiting) setAwaitedDayId(day.id);
  }, [day.id, isWaiting, setAwaitedDayId]);

  useEffect(() => {
    if (!shouldReveal) return;
    haptics.playSuccess();
    setHasRevealed(true);
    clearAwaitedDayId();
  }, [clearAwaitedDayId, haptics, shouldReveal]);

  return shouldReveal || hasRevealed;
}
