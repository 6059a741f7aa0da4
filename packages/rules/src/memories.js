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
} from "./money.js";
import { createPlaceFields } from "./places.js";

export const MEMORY_TEXT_MAX_LENGTH = 10_000;
export const MEMORY_RETENTION_DAY_COUNT = 30;
export const MAX_ATTACHMENT_COUNT = 50;
export const MAX_EXPENSE_COUNT = 50;
export const FILM_MIN_MEDIA_COUNT = 10;
export const ATTACHMENT_LIMIT_MESSAGE = `A memory holds up to ${MAX_ATTACHMENT_COUNT} photos and videos.`;
export const EXPENSE_LIMIT_MESSAGE = `A memory holds up to ${MAX_EXPENSE_COUNT} expenses.`;

const MEMORY_TITLE_MAX_LENGTH = 120;
const EXPENSE_NAME_MAX_LENGTH = 80;
const MAX_COVER_COUNT = 8;

export const memoryFormSchema = yup.object({
  title: createTextField(MEMORY_TITLE_MAX_LENGTH).required(
    "Give this memory a title.",
  ),
  date: createDateField().required("Choose a date."),
  text: createTextField(MEMORY_TEXT_MAX_LENGTH),
  tripId: createIdField().nullable(),
  coverId: createIdField().nullable(),
  // Leaves room for attachments that the other partner added during the edit.
  attachmentOrder: yup
    .array(createIdField().required())
    .max(2 * MAX_ATTACHMENT_COUNT),
});

export const memorySchema = memoryFormSchema.shape({
  id: createIdField(),
  ...createPlaceFields(),
  voiceKey: createIdField().nullable(),
});

export const memoryChangesSchema = memorySchema
  .omit(["id"])
  .shape({ baseText: createTextField(MEMORY_TEXT_MAX_LENGTH) })
  .partial();

const expenseFields = {
  name: createTextField(EXPENSE_NAME_MAX_LENGTH).required(
    "Say what it was for.",
  ),
  currency: createCurrencyField().required("Choose a currency."),
  payerId: createIdField().required("Choose who paid."),
};

export const expenseFormSchema = yup.object({
  ...expenseFields,
  amount: createAmountTextField(),
});

export const expenseSchema = yup.object({
  id: createIdField(),
  ...expenseFields,
  amountCents: createCentsField().required("Enter an amount."),
});

// Minor units mean nothing without their currency, so the two are edited as one value.
export const expenseChangesSchema = expenseSchema
  .omit(["id"])
  .partial()
  .test({
    message: "amountCents and currency must be sent together.",
    test: ({ amountCents, currency }) =>
      (amountCents === undefined) === (currency === undefined),
  });

export const settlementSchema = yup.object({
  expensesVersion: createIntegerField(0, Number.MAX_SAFE_INTEGER).required(),
});

/** Puts the attachments that `orderedIds` names first; the rest keep their relative order. */
export function sortAttachments(attachments, orderedIds) {
  function getRank({ id }) {
    const index = orderedIds.indexOf(id);
    return index === -1 ? orderedIds.length : index;
  }
  return [...attachments].sort((a, b) => getRank(a) - getRank(b));
}

/** The chosen cover, else the first photo, else the first video; undefined without attachments. */
export function findCover({ attachments, coverId }) {
  return (
    attachments.find(({ id }) => id === coverId) ??
    attachments.find(({ kind }) => kind === "photo") ??
    attachments[0]
  );
}

/** The attachments that a memory's card cycles through, starting with its cover. */
export function listCoverCycle(memory) {
  const cover = findCover(memory);
  if (!cover) return [];
  const otherPhotos = memory.attachments.filter(
    (attachment) => attachment !== cover && attachment.kind === "photo",
  );
  return [cover, ...otherPhotos].slice(0, MAX_COVER_COUNT);
}
