import * as yup from "yup";
import {
  createDateField,
  createIdField,
  createIntegerField,
  createTextField,
} from "./fields.js";
import {
  createAmountTextField,
  createCentsField,
  createCurrencyField,
  formatMoney,
  MAX_AMOUNT_CENTS,
} from "./money.js";

const MAX_GOAL_TITLE_LENGTH = 80;
const MAX_DEPOSIT_NOTE_LENGTH = 120;

const TITLE_MESSAGE = "Say what you’re saving for.";
const AMOUNT_MESSAGE = "Enter an amount.";

export const goalChangesSchema = yup
  .object({
    title: createTextField(MAX_GOAL_TITLE_LENGTH).min(1, TITLE_MESSAGE),
    targetCents: createCentsField(),
    currency: createCurrencyField(),
  })
  .test({
    // Minor units mean another amount in another currency.
    message: "currency must be sent with targetCents.",
    test: ({ targetCents, currency }) =>
      currency === undefined || targetCents !== undefined,
  });

export const goalSchema = yup.object({
  id: createIdField(),
  title: goalChangesSchema.fields.title.required(TITLE_MESSAGE),
  targetCents: createCentsField().required(AMOUNT_MESSAGE),
  currency: createCurrencyField().required("Choose a currency."),
});

export const goalFormSchema = goalSchema
  .pick(["title", "currency"])
  .shape({ target: createAmountTextField() });

export const depositChangesSchema = yup.object({
  cents: createIntegerField(-MAX_AMOUNT_CENTS, MAX_AMOUNT_CENTS).notOneOf(
    [0],
    AMOUNT_MESSAGE,
  ),
  userId: createIdField(),
  date: createDateField(),
  note: createTextField(MAX_DEPOSIT_NOTE_LENGTH),
});

export const depositSchema = depositChangesSchema.shape({
  id: createIdField(),
  cents: depositChangesSchema.fields.cents.required(AMOUNT_MESSAGE),
  currency: createCurrencyField(),
});

export const depositFormSchema = depositSchema
  .pick(["userId", "date", "note", "currency"])
  .shape({ amount: createAmountTextField() });

/** Returns the message for a goal whose total would be negative, or null when it is not. */
export function getShortfallError({ savedCents, currency }) {
  if (savedCents >= 0) return null;
  return `That would take out ${formatMoney(-savedCents, currency)} more than you’ve saved.`;
}
