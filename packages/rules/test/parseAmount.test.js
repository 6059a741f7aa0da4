import {
  CURRENCIES,
  formatAmountInput,
  formatMoney,
  MAX_AMOUNT_CENTS,
  parseAmount,
} from "@twomorrow/rules";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

const anyCents = fc.integer({ min: 1, max: MAX_AMOUNT_CENTS });
const anyCurrency = fc.constantFrom(...CURRENCIES.map(({ code }) => code));

describe("parseAmount", () => {
  test.each([
    ["12,40", "EUR", 1240],
    ["12.40", "EUR", 1240],
    ["80,00", "EUR", 8000],
    ["12,4", "EUR", 1240],
    ["12.", "EUR", 1200],
    [",5", "EUR", 50],
    ["19.99", "EUR", 1999],
    ["1.234,56", "EUR", 123456],
    ["1,234.56", "EUR", 123456],
    ["1 234,56", "EUR", 123456],
    ["1\u202F234,56\u00A0€", "EUR", 123456],
    ["1’234.50", "CHF", 123450],
    ["1,23,456.78", "INR", 12345678],
    ["1,500", "EUR", 150000],
    ["1.500.000", "EUR", 150000000],
    ["€ 12", "EUR", 1200],
    [" 12 eur\r\n", "EUR", 1200],
    ["12 euros", "eur", 1200],
    ["$5", "CAD", 500],
    ["¥3000", "JPY", 3000],
    ["3,000", "JPY", 3000],
    ["3000.00", "JPY", 3000],
    ["￥３，０００", "JPY", 3000],
    ["١٢٫٤٠", "EGP", 1240],
    ["1.234", "KWD", 1234],
    ["1,5", "KWD", 1500],
    ["0,250", "KWD", 250],
    ["1,234.567", "KWD", 1234567],
    ["1500", "HUF", 150000],
    ["F CFA 1,500", "XOF", 1500],
  ])("reads %j in %s as %i", (text, currency, expected) => {
    expect(parseAmount(text, currency)).toBe(expected);
  });

  test.each([
    ["", "EUR", "Enter an amount."],
    ["€", "EUR", "Enter an amount."],
    ["0,00", "EUR", "above zero"],
    ["-5", "EUR", "minus sign"],
    ["12k", "EUR", "as a number"],
    ["1e3", "EUR", "as a number"],
    ["12 40", "EUR", "as a number"],
    ["1.2.3", "EUR", "as a number"],
    ["1,234,56", "EUR", "as a number"],
    [".", "EUR", "as a number"],
    ["0.125", "EUR", "only 2 decimals"],
    ["12.50", "JPY", "no decimals"],
    ["1,234", "KWD", "could mean 1234 or 1.234"],
    ["$12", "EUR", "The currency here is EUR"],
    ["12 usd", "EUR", "The currency here is EUR"],
    ["99999999999999", "EUR", "no more than"],
    ["1".repeat(100_000), "EUR", "too long"],
    ["12", "XXX", "Choose a currency"],
  ])("refusal %#: names the cause", (text, currency, expectedMessage) => {
    expect(() => parseAmount(text, currency)).toThrow(expectedMessage);
  });

  test.each([formatMoney, formatAmountInput])("inverts %o", (formatCents) => {
    fc.assert(
      fc.property(anyCents, anyCurrency, (cents, currency) => {
        expect(parseAmount(formatCents(cents, currency), currency)).toBe(cents);
      }),
    );
  });

  test("accepts the displayed symbol of every currency", () => {
    for (const { code } of CURRENCIES) {
      expect(parseAmount(formatMoney(1234567, code), code)).toBe(1234567);
    }
  });

  test("reads a euro amount as any locale writes it", () => {
    const anyLocale = fc.constantFrom(
      ...["en", "de", "fr", "it", "de-CH", "en-IN", "sv", "ar-EG", "fa", "bn"],
    );
    fc.assert(
      fc.property(anyCents, anyLocale, (cents, locale) => {
        const text = (cents / 100).toLocaleString(locale);
        expect(parseAmount(text, "EUR")).toBe(cents);
      }),
    );
  });

  test("returns a positive integer or a plain Error for any text", () => {
    const anyText = fc.string({ unit: fc.constantFrom(..."0129.,' €$-ek") });
    fc.assert(
      fc.property(anyText, anyCurrency, (text, currency) => {
        try {
          const cents = parseAmount(text, currency);
          return Number.isSafeInteger(cents) && cents > 0;
        } catch (error) {
          return error.name === "Error";
        }
      }),
    );
  });
});
