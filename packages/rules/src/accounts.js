import * as yup from "yup";
import { avatarSchema } from "./avatar.js";
import {
  createDateField,
  createStringField,
  createTextField,
  createTimeZoneField,
} from "./fields.js";

export const ADULT_AGE = 18;
const NAME_MAX_LENGTH = 40;
export const SIGN_IN_CODE_LENGTH = 6;
export const OAUTH_CLIENT_ID = "twomorrow";
export const OAUTH_REDIRECT_URI = "twomorrow://sign-in";

/** A 29 February birthday falls on 1 March in a common year. */
export function isAdult(birthDate, today) {
  const adultYear = Number(birthDate.slice(0, 4)) + ADULT_AGE;
  return `${adultYear}${birthDate.slice(4)}` <= today;
}

export const emailSchema = yup.object({
  email: createStringField((text) => text.trim().toLowerCase())
    .max(254, "That e-mail address is too long.")
    .email("That doesn’t look like an e-mail address.")
    .required("Enter your e-mail address."),
});

export const signInCodeSchema = yup.object({
  code: createStringField((text) => text.replace(/[\s\p{Pd}]/gu, ""))
    .matches(/^\d{6}$/, "Enter all six digits of the code.")
    .required("Enter all six digits of the code."),
});

export const nameSchema = yup.object({
  name: createTextField(NAME_MAX_LENGTH).required("Enter your name."),
});

export const birthDateSchema = yup.object({
  birthDate: createDateField().required("Choose your date of birth."),
});

export const profileChangesSchema = yup.object({
  name: createTextField(NAME_MAX_LENGTH).min(1, "Enter your name."),
  birthDate: createDateField(),
  tz: createTimeZoneField(),
  avatar: avatarSchema.default(undefined),
  pushToken: createTextField(4096).nullable(),
  reminderTime: createStringField()
    .matches(/^([01]\d|2[0-3]):[0-5]\d$/, "Choose a time of day.")
    .nullable(),
});
