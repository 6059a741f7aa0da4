import { createStringField } from "./fields.js";

export const WEEKDAYS = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"];
export const UNSUPPORTED_RULE_MESSAGE = "We can’t follow the way this repeats.";

const MAX_RULE_LENGTH = 400;
const FASTER_THAN_DAILY =
  /FREQ=(HOURLY|MINUTELY|SECONDLY)|BY(HOUR|MINUTE|SECOND)=\d+,/;

function createListPattern(itemPattern) {
  return new RegExp(`^(${itemPattern})(,(${itemPattern}))*$`);
}

const WEEKDAY = `(${WEEKDAYS.join("|")})`;
const WEEK_NUMBER = "[+-]?([1-9]|[1-4]\\d|5[0-3])";
const YEAR_DAY = "[+-]?([1-9]\\d?|[12]\\d\\d|3[0-5]\\d|36[0-6])";

const PART_PATTERNS = {
  FREQ: /^(DAILY|WEEKLY|MONTHLY|YEARLY)$/,
  INTERVAL: /^[1-9]\d{0,2}$/,
  COUNT: /^[1-9]\d{0,3}$/,
  UNTIL: /^\d{8}(T\d{6}Z?)?$/,
  WKST: new RegExp(`^${WEEKDAY}$`),
  BYDAY: createListPattern(`(${WEEK_NUMBER})?${WEEKDAY}`),
  BYMONTHDAY: createListPattern("[+-]?([1-9]|[12]\\d|3[01])"),
  BYMONTH: createListPattern("[1-9]|1[0-2]"),
  BYWEEKNO: createListPattern(WEEK_NUMBER),
  BYYEARDAY: createListPattern(YEAR_DAY),
  BYSETPOS: createListPattern(YEAR_DAY),
  BYHOUR: /^\d\d?$/,
  BYMINUTE: /^\d\d?$/,
  BYSECOND: /^\d\d?$/,
};

export function normalizeRule(text) {
  return text
    .toUpperCase()
    .replace(/\s/g, "")
    .replace(/^RRULE:|;$/g, "");
}

/** Splits an RFC 5545 RRULE value into `{ FREQ: "WEEKLY", … }`. */
export function parseRuleParts(rrule) {
  return Object.fromEntries(rrule.split(";").map((part) => part.split("=")));
}

/** Joins `parts` into an RRULE value, leaving out the empty ones. */
export function formatRuleParts(parts) {
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${value}`)
    .join(";");
}

function isSupportedRule(rrule) {
  if (rrule.length > MAX_RULE_LENGTH) return false;
  const parts = parseRuleParts(rrule);
  return (
    "FREQ" in parts &&
    Object.entries(parts).every(([name, value]) =>
      PART_PATTERNS[name]?.test(value),
    )
  );
}

/** Returns the message that says why `rrule` is refused, or null when it is accepted. */
export function getRuleError(rrule) {
  if (FASTER_THAN_DAILY.test(rrule)) {
    return "A routine can repeat once a day at most.";
  }
  return isSupportedRule(rrule) ? null : UNSUPPORTED_RULE_MESSAGE;
}

export function createRuleField() {
  return createStringField((text) => normalizeRule(text) || null)
    .nullable()
    .test((rrule, { createError }) => {
      const message = rrule && getRuleError(rrule);
      return !message || createError({ message });
    });
}
