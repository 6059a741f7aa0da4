import { useQueryClient } from "@tanstack/react-query";
import { DAY_MS } from "@twomorrow/rules";
import { useEffect } from "react";
import { useIsForeground } from "#hooks/useIsForeground";
import { useServices } from "#hooks/useServices";
import { useToday } from "#hooks/useToday";
import { refetchResources } from "#utils/queryClient";

const ROLLOVER_MARGIN_MS = 2000;

/** Refetches everything when the couple's day changes while the app is open. */
export function useDayRollover() {
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  const { data: today, dataUpdatedAt } = useToday();
  const rolloverAt = today?.rolloverAt;

  useEffect(() => {
    if (!rolloverAt || !isForeground) return;
    // If this clock is ahead of the server's, rolloverAt is past and the delay doubles with each refetch.
    const delayMs = Math.abs(Date.parse(rolloverAt) - clock.getNow());
    const timer = setTimeout(
      () => refetchResources(queryClient),
      // A clock that is weeks off would overflow the timer.
      Math.min(delayMs, DAY_MS) + ROLLOVER_MARGIN_MS,
    );
    return () => clearTimeout(timer);
  }, [clock, dataUpdatedAt, isForeground, queryClient, rolloverAt]);
}
