import { createIntegerField, createStringField } from "./fields.js";
import { MAX_AMOUNT_CENTS, parseAmount } from "./parseAmount.js";

export * from "./currencies.js";
export * from "./parseAmount.js";

/** A positive amount in minor units, as the API takes it. */
export function createCentsField() {
  return createIntegerField(1, MAX_AMOUNT_CENTS);
}

/** An amount as typed in a form, checked against the sibling field `currency`. */
export function createAmountTextField() {
  return createStringField().test((text, { parent, createError }) => {
    try {
      parseAmount(text ?? "", parent.currency ?? "");
      return true;
    } catch (error) {
      // A function stops yup from reading the message as a template.
      return createError({ message: () => error.message });
    }
  });
}

function sumAmounts(expenses) {
  return expenses.reduce((sum, { amountCents }) => sum + amountCents, 0);
}

/**
 * Returns `{ currency, totalCents, balanceCents }` for each currency, sorted by code.
 * `balanceCents` is positive when `userId` is owed. An odd minor unit is rounded towards zero,
 * so both partners get the same figure.
 */
export function computeBalances(expenses, userId) {
  const currencies = new Set(expenses.map(({ currency }) => currency));
  return [...currencies].sort().map((currency) => {
    const matching = expenses.filter((other) => other.currency === currency);
    const totalCents = sumAmounts(matching);
    const paidCents = sumAmounts(
      matching.filter(({ payerId }) => payerId === userId),
    );
    // `|| 0` turns -0 into 0.
    const balanceCents = Math.trunc(paidCents - totalCents / 2) || 0;
    return { currency, totalCents, balanceCents };
  });
}
