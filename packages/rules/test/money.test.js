import { computeBalances, formatMoney } from "@twomorrow/rules";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

function buildExpense(payerId, amountCents, currency = "EUR") {
  return { payerId, amountCents, currency };
}

function getBalance(expenses, userId) {
  return computeBalances(expenses, userId)[0].balanceCents;
}

const anyExpenses = fc.array(
  fc
    .tuple(fc.constantFrom("a", "b"), fc.integer({ min: 1, max: 1e9 }))
    .map(([payerId, amountCents]) => buildExpense(payerId, amountCents)),
  { minLength: 1 },
);

describe("computeBalances", () => {
  test("subtracts half of the total from what was paid", () => {
    const expenses = [buildExpense("a", 8000), buildExpense("b", 2000)];
    expect(computeBalances(expenses, "a")).toEqual([
      { currency: "EUR", totalCents: 10000, balanceCents: 3000 },
    ]);
  });

  test("rounds an odd minor unit down for both partners", () => {
    const expenses = [buildExpense("a", 1001)];
    expect(getBalance(expenses, "a")).toBe(500);
    expect(getBalance(expenses, "b")).toBe(-500);
  });

  test("sums before halving", () => {
    const expenses = [buildExpense("a", 1001), buildExpense("a", 1001)];
    expect(getBalance(expenses, "a")).toBe(1001);
  });

  test("keeps one balance per currency", () => {
    const expenses = [buildExpense("a", 3000, "JPY"), buildExpense("b", 1000)];
    expect(computeBalances(expenses, "a")).toMatchObject([
      { currency: "EUR", balanceCents: -500 },
      { currency: "JPY", balanceCents: 1500 },
    ]);
  });

  test("gives the partners opposite balances", () => {
    fc.assert(
      fc.property(anyExpenses, (expenses) => {
        expect(getBalance(expenses, "a") + getBalance(expenses, "b")).toBe(0);
      }),
    );
  });

  test("leaves each partner within one minor unit of half once paid", () => {
    fc.assert(
      fc.property(anyExpenses, (expenses) => {
        const [{ totalCents, balanceCents }] = computeBalances(expenses, "a");
        const paidCents = expenses
          .filter(({ payerId }) => payerId === "a")
          .reduce((sum, { amountCents }) => sum + amountCents, 0);
        const finalShare = paidCents - balanceCents;
        expect(Math.abs(2 * finalShare - totalCents)).toBeLessThanOrEqual(1);
      }),
    );
  });
});

test.each([
  [3000, "EUR", "€30.00"],
  [1500, "JPY", "¥1,500"],
  [1234, "KWD", "KWD\u00A01.234"],
  [150000, "IDR", "IDR\u00A01,500.00"],
])("formatMoney shows %i %s as %s", (cents, currency, expected) => {
  expect(formatMoney(cents, currency)).toBe(expected);
});
