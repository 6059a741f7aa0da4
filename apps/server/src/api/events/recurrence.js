// Rules are expanded over plain dates and the time of day is added afterwards, because
// rrule-temporal drops an occurrence whose time a clock change skips.
import {
  addDays,
  EMPTY_ROUTINE_MESSAGE,
  formatRuleParts,
  isAllDay,
  parseRuleParts,
  setRuleEnd,
  UNSUPPORTED_RULE_MESSAGE,
} from "@twomorrow/rules";
import { DateTime } from "luxon";
import { RRuleTemporal } from "rrule-temporal";
import { createInputError } from "#utils/errors";

const LAST_SUPPORTED_DATE = "2999-12-31";
const MAX_CANDIDATE_COUNT = 50_000;

function createRuleError(message = UNSUPPORTED_RULE_MESSAGE) {
  return createInputError(message, "rrule");
}

function createRule(rrule, startDate, options) {
  return new RRuleTemporal({
    rruleString: `DTSTART:${startDate.replaceAll("-", "")}T000000Z\nRRULE:${rrule}`,
    maxCandidateEvaluations: MAX_CANDIDATE_COUNT,
    ...options,
  });
}

function formatRuleDate({ epochMilliseconds }) {
  return new Date(epochMilliseconds).toISOString().slice(0, 10);
}

/** The library throws on an invalid rule, and when a search passes its iteration limits. */
function runRuleSearch(search) {
  try {
    return search();
  } catch {
    throw createRuleError();
  }
}

/** Lists the dates of a stored `rrule` from `from` to `to`. As in RFC 5545, `startDate` is one. */
export function listRuleDates(rrule, startDate, from, to) {
  const dates = createRule(rrule, startDate)
    .between(new Date(from), new Date(to), true)
    .map(formatRuleDate);
  const isStartMissing =
    startDate >= from && startDate <= to && dates[0] !== startDate;
  return isStartMissing ? [startDate, ...dates] : dates;
}

/** The first date on or after `startDate` that fits the pattern of `rrule`, ignoring its end. */
export function findFirstRuleDate(rrule, startDate) {
  const first = runRuleSearch(() =>
    createRule(setRuleEnd(rrule, LAST_SUPPORTED_DATE), startDate).next(
      new Date(startDate),
      true,
    ),
  );
  if (!first) throw createRuleError(EMPTY_ROUTINE_MESSAGE);
  return formatRuleDate(first);
}

/** Time parts are accepted only where they repeat the time of `start`. */
function removeTimeParts(rrule, start) {
  const { BYHOUR, BYMINUTE, BYSECOND, ...dateParts } = parseRuleParts(rrule);
  const startTime = (start.slice(11, 19) || "00:00:00").split(":");
  const isRedundant = [BYHOUR, BYMINUTE, BYSECOND].every(
    (value, index) => !value || Number(value) === Number(startTime[index]),
  );
  if (!isRedundant) throw createRuleError();
  return dateParts;
}

function convertUntilToDate(until, schedule) {
  const zone = isAllDay(schedule) ? "UTC" : schedule.tz;
  const limit = DateTime.fromISO(until, { zone });
  if (!limit.isValid) throw createRuleError("That last day doesn’t exist.");
  if (until > LAST_SUPPORTED_DATE.replaceAll("-", "")) return null;
  const startTime = schedule.start.slice(11, 19);
  const endsBeforeStartTime =
    until.includes("T") && limit.toFormat("HH:mm:ss") < startTime;
  return addDays(limit.toISODate(), endsBeforeStartTime ? -1 : 0);
}

function convertCountToDate(parts, startDate) {
  const rrule = formatRuleParts({ ...parts, UNTIL: null });
  const dates = runRuleSearch(() =>
    listRuleDates(rrule, startDate, startDate, LAST_SUPPORTED_DATE),
  );
  return dates.slice(0, Number(parts.COUNT)).at(-1);
}

/** Rewrites COUNT and UNTIL as a last local date, so that no read counts from the first occurrence. */
export function resolveRule(schedule) {
  const parts = removeTimeParts(schedule.rrule, schedule.start);
  const startDate = schedule.start.slice(0, 10);
  const [lastDate] = [
    parts.UNTIL && convertUntilToDate(parts.UNTIL, schedule),
    parts.COUNT && convertCountToDate(parts, startDate),
  ]
    .filter(Boolean)
    .sort();
  const rrule = setRuleEnd(formatRuleParts(parts), lastDate);
  // A stored rule that the library rejects would fail every later read.
  runRuleSearch(() => listRuleDates(rrule, startDate, startDate, startDate));
  return rrule;
}
