import * as yup from "yup";
import { isCalendarDate, isInstant } from "./dates.js";

// The `u` flag makes \p{Cs} match unpaired surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/gu;

/** Trims, unifies line endings and Unicode form, and drops what PostgreSQL cannot store. */
export function normalizeText(text) {
  return text
    .replace(UNSTORABLE_CHARACTERS, "")
    .replace(/\r\n?/g, "\n")
    .normalize("NFC")
    .trim();
}

// By default yup turns 5 into "5". Its transform reads the option from the
// constructed instance, so a plain clone() would have no effect.
function disableCoercion(schema) {
  return schema.withMutation(() => schema.clone({ coerce: false }));
}

/** A string that passes through `normalize` and is never coerced from another type. */
export function createStringField(normalize = normalizeText) {
  return disableCoercion(yup.string()).transform((value) =>
    typeof value === "string" ? normalize(value) : value,
  );
}

export function createTextField(maxLength) {
  return createStringField().max(
    maxLength,
    `Keep it to ${maxLength.toLocaleString("en-GB")} characters or fewer.`,
  );
}

/** Adds `isValid` as a test that skips absent values. */
function createFormattedField(isValid, message) {
  return createStringField().test({ message, skipAbsent: true, test: isValid });
}

export function createDateField() {
  return createFormattedField(isCalendarDate, "That date doesn’t exist.");
}

export function createInstantField() {
  return createFormattedField(isInstant, "That date and time don’t exist.");
}

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    // Intl also accepts bare offsets such as "+01:07", which are not zones.
    return /^[a-z]/i.test(timeZone);
  } catch {
    return false;
  }
}

export function createTimeZoneField() {
  return createFormattedField(isTimeZone, "We don’t know that time zone.");
}

export function isUuid(text) {
  return /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i.test(text);
}

export function createIdField() {
  return createStringField((text) => text.toLowerCase()).test({
    message: "${path} must be a UUID.",
    skipAbsent: true,
    test: isUuid,
  });
}

export function createChoiceField(choices) {
  return createStringField().oneOf(choices);
}

export function createBooleanField() {
  return disableCoercion(yup.boolean());
}

export function createNumberField(min, max) {
  return disableCoercion(yup.number()).min(min).max(max);
}

export function createIntegerField(min, max) {
  return createNumberField(min, max).integer();
}
