import * as yup from "yup";
import { createStringField } from "./fields.js";

export const INVITE_CODE_LENGTH = 6;

function normalizeInviteCode(text) {
  return text.replace(/[\s\p{Pd}]/gu, "").toUpperCase();
}

export const joinSchema = yup.object({
  code: createStringField(normalizeInviteCode)
    .matches(/^[A-Z0-9]{6}$/, "A code has six letters and digits.")
    .required("Enter your partner’s code."),
});
