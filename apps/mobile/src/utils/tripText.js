import { countDaysBetween } from "@twomorrow/rules";
import { formatCount } from "#utils/format";

export function formatKilometres(distanceKm) {
  return formatCount(Math.round(distanceKm), "km", "km");
}

export function formatStopNames(stops) {
  // The no-break space keeps an arrow from starting a line.
  return stops.map(({ placeName }) => placeName).join("\u00a0→ ");
}

export function describeUnlocatedStops(unlocatedCount) {
  return `Leaves out ${formatCount(unlocatedCount, "stop")} with no pin`;
}

/** How far off a trip is, which day of it `today` is, or how long it was. */
export function describeTripTiming({ start, end }, today) {
  const dayCount = countDaysBetween(start, end) + 1;
  const daysUntilStart = countDaysBetween(today, start);
  if (today > end) return formatCount(dayCount, "day");
  if (daysUntilStart > 1) return `In ${formatCount(daysUntilStart, "day")}`;
  if (daysUntilStart === 1) return "Tomorrow";
  return dayCount === 1 ? "Today" : `Day ${1 - daysUntilStart} of ${dayCount}`;
}
