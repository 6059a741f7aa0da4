// A wall time is a clock reading with no zone: YYYY-MM-DDTHH:mm.
import { formatLocalDate, formatTime } from "#utils/format";

export function formatWallTime(instant) {
  return `${formatLocalDate(instant)}T${formatTime(instant)}`;
}

export function getWallDurationMs(start, end) {
  return Date.parse(`${end}Z`) - Date.parse(`${start}Z`);
}

export function addToWallTime(wallTime, durationMs) {
  return new Date(Date.parse(`${wallTime}Z`) + durationMs)
    .toISOString()
    .slice(0, 16);
}

/** False when the clock in the event's zone differs from this phone's at its start. */
export function isOnPhoneClock(event) {
  return (
    event.allDay || formatWallTime(event.start) === event.start.slice(0, 16)
  );
}
