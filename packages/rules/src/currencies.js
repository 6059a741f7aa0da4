import currencyCodes from "currency-codes";
import { createStringField } from "./fields.js";

// ISO 4217 also lists metals, fund codes and test codes, which nobody pays in.
const NON_TENDER_CODE_PATTERN =
  /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

export const CURRENCIES = currencyCodes.data
  .filter(({ code }) => !NON_TENDER_CODE_PATTERN.test(code))
  .map(({ code, currency, digits }) => ({
    code,
    name: currency,
    fractionDigits: digits,
  }));

const currenciesByCode = new Map(
  CURRENCIES.map((currency) => [currency.code, currency]),
);

/** Returns `{ code, name, fractionDigits }`, or undefined for an unknown `code`. */
export function findCurrency(code) {
  return currenciesByCode.get(code);
}

export function createCurrencyField() {
  return createStringField((text) => text.trim().toUpperCase()).test({
    message: "Choose a currency from the list.",
    skipAbsent: true,
    test: (code) => currenciesByCode.has(code),
  });
}

const formatters = new Map();

// Intl and ISO 4217 disagree on some minor units, so the digit count is always passed in.
function getFormatter({ code, fractionDigits }) {
  if (!formatters.has(code)) {
    const formatter = new Intl.NumberFormat("en", {
      style: "currency",
      currency: code,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatters.set(code, formatter);
  }
  return formatters.get(code);
}

/** Formats minor units for display: 123456 EUR is "€1,234.56". */
export function formatMoney(cents, currencyCode) {
  const currency = findCurrency(currencyCode);
  return getFormatter(currency).format(cents / 10 ** currency.fractionDigits);
}

/** Formats minor units for an input field: 123456 EUR is "1234.56". */
export function formatAmountInput(cents, currencyCode) {
  const { fractionDigits } = findCurrency(currencyCode);
  return (cents / 10 ** fractionDigits).toFixed(fractionDigits);
}
