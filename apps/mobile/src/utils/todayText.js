import { DAY_MS, HOUR_MS, MINUTE_MS } from "@twomorrow/rules";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatCount } from "#utils/format";

function formatRemainingTime(meetAt, now) {
  const remainingMs = meetAt - now;
  if (remainingMs >= DAY_MS) {
    return formatCount(differenceInCalendarDays(meetAt, now), "day");
  }
  return remainingMs >= HOUR_MS
    ? formatCount(Math.round(remainingMs / HOUR_MS), "hour")
    : formatCount(Math.ceil(remainingMs / MINUTE_MS), "minute");
}

/** Null when the ISO instant `meetAt` is null or has passed. */
export function formatCountdown(meetAt, now) {
  if (!meetAt || new Date(meetAt) <= now) return null;
  return `${formatRemainingTime(new Date(meetAt), now)} until you meet`;
}
