import { addDays, getEarlierDate, getLaterDate } from "@twomorrow/rules";
import { LRUCache } from "lru-cache";
import { getInstantAt, getLocalDate } from "#utils/timeZones";

const DAY_START_TIME = "07:00";

/** The most recent 07:00 in `timeZone` at `instant`, and the next one. */
function getDayBounds(instant, timeZone) {
  const localDate = getLocalDate(instant, timeZone);
  const hasStarted =
    getInstantAt(localDate, DAY_START_TIME, timeZone) <= instant;
  const startDate = hasStarted ? localDate : addDays(localDate, -1);
  return {
    start: getInstantAt(startDate, DAY_START_TIME, timeZone),
    end: getInstantAt(addDays(startDate, 1), DAY_START_TIME, timeZone),
  };
}

/** At each partner's most recent 07:00, take the earlier local date; the later result wins. */
export function computeCoupleDay(instant, timeZones) {
  return timeZones
    .map((timeZone) => getDayBounds(instant, timeZone).start)
    .map((dayStart) =>
      timeZones
        .map((timeZone) => getLocalDate(dayStart, timeZone))
        .reduce(getEarlierDate),
    )
    .reduce(getLaterDate);
}

/** The next 07:00 of either partner: no day starts and no deadline passes before it. */
export function getNextRollover(instant, timeZones) {
  const dayEnds = timeZones.map((zone) => getDayBounds(instant, zone).end);
  return new Date(Math.min(...dayEnds));
}

/** The couple's current date, which never goes back after a zone change. */
export function getCoupleDay({ now, user, partner, couple }) {
  if (now < couple.rolloverAt) return couple.currentDay;
  const date = computeCoupleDay(now, [user.tz, partner.tz]);
  return getLaterDate(date, couple.currentDay ?? couple.pairedOn);
}

function computeAnswerDeadline({ date, ownZone, otherZone }) {
  for (let dayCount = 1; ; dayCount += 1) {
    const dayStart = getInstantAt(
      addDays(date, dayCount),
      DAY_START_TIME,
      ownZone,
    );
    if (computeCoupleDay(dayStart, [ownZone, otherZone]) > date)
      return dayStart;
  }
}

const deadlineCache = new LRUCache({
  max: 20_000,
  memoMethod: (_key, _staleValue, { context }) =>
    computeAnswerDeadline(context),
});

/** The first 07:00 in `ownZone` at which the couple's day is later than `date`. */
export function getAnswerDeadline(date, ownZone, otherZone) {
  return deadlineCache.memo(`${date} ${ownZone} ${otherZone}`, {
    context: { date, ownZone, otherZone },
  });
}
