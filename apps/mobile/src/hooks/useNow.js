import { MINUTE_MS } from "@twomorrow/rules";
import { useEffect, useState } from "react";
import { useIsForeground } from "#hooks/useIsForeground";
import { useServices } from "#hooks/useServices";
import { formatLocalDate } from "#utils/format";

/** The current time, renewed at each multiple of `intervalMs` and on returning to the foreground. */
export function useNow(intervalMs = MINUTE_MS) {
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    if (!isForeground) return;
    const nextTick = (Math.floor(now / intervalMs) + 1) * intervalMs;
    const delayMs = Math.min(nextTick - clock.getNow(), intervalMs);
    const timer = setTimeout(
      () => setNow(clock.getNow()),
      Math.max(delayMs, 0),
    );
    return () => clearTimeout(timer);
  }, [clock, intervalMs, isForeground, now]);

  return now;
}

/** Today's date on this phone, as YYYY-MM-DD. */
export function useLocalDate() {
  return formatLocalDate(useNow());
}
