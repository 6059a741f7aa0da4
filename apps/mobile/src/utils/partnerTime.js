// Hermes formats named zones unreliably, so the server sends the partner's UTC offset.
import { MINUTE_MS } from "@twomorrow/rules";
import { formatLocalDate, formatShortWeekday } from "#utils/format";

function formatIsoAtOffset(instant, utcOffsetMinutes) {
  const timestamp = new Date(instant).getTime() + utcOffsetMinutes * MINUTE_MS;
  return new Date(timestamp).toISOString();
}

/** The HH:mm that a clock at `utcOffsetMinutes` shows at `instant`. */
export function formatTimeAtOffset(instant, utcOffsetMinutes) {
  return formatIsoAtOffset(instant, utcOffsetMinutes).slice(11, 16);
}

/** Starts with the weekday if the date of `start` at `utcOffsetMinutes` is not this phone's. */
export function formatTimeRangeAtOffset({ start, end }, utcOffsetMinutes) {
  const date = formatIsoAtOffset(start, utcOffsetMinutes).slice(0, 10);
  const times = [start, end]
    .map((instant) => formatTimeAtOffset(instant, utcOffsetMinutes))
    .join("–");
  return date === formatLocalDate(start)
    ? times
    : `${formatShortWeekday(date)} ${times}`;
}
