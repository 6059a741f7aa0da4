import { MINUTE_MS } from "@twomorrow/rules";
import { LRUCache } from "lru-cache";
import { DateTime, IANAZone } from "luxon";

// Every current zone changes its offset on a quarter hour of UTC.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

const offsetCache = new LRUCache({
  max: 2000,
  memoMethod: (_key, _staleValue, { context }) =>
    IANAZone.create(context.timeZone).offset(context.instant.getTime()),
});

export function getUtcOffsetMinutes(instant, timeZone) {
  const key = `${timeZone} ${Math.floor(instant / OFFSET_INTERVAL_MS)}`;
  return offsetCache.memo(key, { context: { instant, timeZone } });
}

/** The YYYY-MM-DD date of `instant` in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
}

/** The instant at which clocks in `timeZone` show `time` (HH:mm) on `date`. */
export function getInstantAt(date, time, timeZone) {
  return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toJSDate();
}
