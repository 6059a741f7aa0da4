import * as yup from "yup";
import { addDays } from "./dates.js";
import {
  createChoiceField,
  createDateField,
  createTextField,
} from "./fields.js";

export const CAPSULE_BODY_MAX_LENGTH = 5000;
export const OPEN_DATE_MESSAGE = "Choose tomorrow or a later day.";

/** The kind of media that each capsule type holds. */
export const CAPSULE_MEDIA_KINDS = {
  text: null,
  photo: "photo",
  voice: "audio",
};

/** `body` is a letter's text, or an optional note beside a photo or voice note. */
export const capsuleSchema = yup.object({
  type: createChoiceField(Object.keys(CAPSULE_MEDIA_KINDS)).required(
    "Choose what to seal.",
  ),
  body: createTextField(CAPSULE_BODY_MAX_LENGTH)
    .nullable()
    .when("type", {
      is: "text",
      then: (field) => field.required("Write a few words first."),
    }),
  openOn: createDateField().required("Choose the day it opens."),
});

export function getEarliestOpenDate(authorDate) {
  return addDays(authorDate, 1);
}

/** Adds the rule that depends on `authorDate`, the author's local date when sealing. */
export function createDatedCapsuleSchema(authorDate) {
  return capsuleSchema.shape({
    openOn: capsuleSchema.fields.openOn.test({
      message: OPEN_DATE_MESSAGE,
      skipAbsent: true,
      test: (openOn) => openOn >= getEarliestOpenDate(authorDate),
    }),
  });
}
