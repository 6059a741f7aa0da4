import { findCurrency, formatMoney } from "./currencies.js";

export const MAX_AMOUNT_CENTS = 1_000_000_000_000;

const MAX_INPUT_LENGTH = 40;
const THOUSANDS_GROUP_LENGTH = 3;
// Arabic-Indic, Persian, Devanagari and Bengali digits, which those locales' keypads type.
const LOCAL_ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const CURRENCY_MARKER_PATTERN =
  /^[\p{L}\p{Sc}]+( \p{L}+)*|[\p{L}\p{Sc}]+( \p{L}+)*$/gu;
// Ungrouped, grouped in thousands, or grouped in lakhs (1,23,456).
const INTEGER_PATTERN =
  /^(\d*|[1-9]\d{0,2}([., '])\d{3}(\2\d{3})*|[1-9]\d?(,\d\d)+,\d{3})$/;

function convertDigit(digit) {
  const offsets = LOCAL_ZERO_CODE_POINTS.map(
    (zeroCodePoint) => digit.codePointAt(0) - zeroCodePoint,
  );
  return offsets.find((offset) => offset >= 0 && offset <= 9) ?? digit;
}

function normalizeAmountText(text) {
  return text
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Nd}/gu, convertDigit)
    .replace(/\u066B/g, ".")
    .replace(/[’\u066C]/g, "'")
    .trim();
}

function stripCurrencyMarkers(text, { code, name }) {
  const symbol = normalizeAmountText(
    formatMoney(0, code).replace(/[\d.]/g, ""),
  );
  // The last character covers "$" typed for "CA$".
  const ownMarkers = [code, symbol, symbol.match(/\p{Sc}$/u)?.[0]];
  const ownNames = [name, `${name}s`].map((word) => word.toUpperCase());

  function removeMarker(marker) {
    const upperCaseMarker = marker.toUpperCase();
    if ([...ownMarkers, ...ownNames].includes(upperCaseMarker)) return "";
    if (/\p{Sc}/u.test(marker) || findCurrency(upperCaseMarker)) {
      throw new Error(
        `The currency here is ${code}. Change it, or leave out “${marker}”.`,
      );
    }
    return marker;
  }
  return text.replace(CURRENCY_MARKER_PATTERN, removeMarker).trim();
}

/** Reads the last "." or "," of `text` as the decimal separator; undefined if it cannot be one. */
function readAsDecimal(text) {
  const [, integer, separator, fraction] =
    text.match(/^(.*)([.,])(\d*)$/) ?? [];
  const isValid =
    separator && INTEGER_PATTERN.test(integer) && !integer.includes(separator);
  return isValid ? { integer, separator, fraction } : undefined;
}

function splitNumber(text, { fractionDigits }) {
  const decimal = readAsDecimal(text);
  const whole = INTEGER_PATTERN.test(text) && { integer: text, fraction: "" };
  if (!/\d/.test(text) || !(decimal || whole)) {
    const example = fractionDigits > 0 ? "12.50" : "1250";
    throw new Error(`Write the amount as a number, like ${example}.`);
  }
  // "1,234" has two readings only in a currency with three decimals.
  if (!decimal || !whole || fractionDigits !== THOUSANDS_GROUP_LENGTH) {
    return whole || decimal;
  }
  if (decimal.separator === ".") return decimal;
  const { integer, fraction } = decimal;
  throw new Error(
    `That could mean ${integer}${fraction} or ${integer}.${fraction}. Write the one you mean.`,
  );
}

function convertToMinorUnits({ integer, fraction }, { code, fractionDigits }) {
  if (/[1-9]/.test(fraction.slice(fractionDigits))) {
    throw new Error(
      fractionDigits === 0
        ? `${code} has no decimals. Enter a whole number.`
        : `${code} has only ${fractionDigits} decimals.`,
    );
  }
  const minorDigits = fraction
    .slice(0, fractionDigits)
    .padEnd(fractionDigits, "0");
  return Number(integer.replace(/\D/g, "") + minorDigits);
}

/** Returns `text` as positive minor units of `currencyCode`, or throws a message for the user. */
export function parseAmount(text, currencyCode) {
  const currency = findCurrency(currencyCode.trim().toUpperCase());
  if (!currency) throw new Error("Choose a currency first.");
  if (text.trim().length > MAX_INPUT_LENGTH) {
    throw new Error("That’s too long to be an amount.");
  }
  const amountText = stripCurrencyMarkers(normalizeAmountText(text), currency);
  if (!amountText) throw new Error("Enter an amount.");
  if (/^[\p{Pd}−]/u.test(amountText)) {
    throw new Error("Enter the amount without a minus sign.");
  }

  const number = splitNumber(amountText, currency);
  const cents = convertToMinorUnits(number, currency);
  if (cents === 0) throw new Error("Enter an amount above zero.");
  if (cents > MAX_AMOUNT_CENTS) {
    const maxAmount = formatMoney(MAX_AMOUNT_CENTS, currency.code);
    throw new Error(`Enter no more than ${maxAmount}.`);
  }
  return cents;
}
