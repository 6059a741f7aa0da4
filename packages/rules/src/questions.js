import * as yup from "yup";
import {
  createBooleanField,
  createChoiceField,
  createDateField,
  createIdField,
  createInstantField,
  createIntegerField,
  createStringField,
  createTextField,
} from "./fields.js";
import { TOPICS } from "./topics.js";

export const FREE_WRITING_QUESTION_ID = "free-writing";
export const OWN_QUESTION_MAX_LENGTH = 200;
export const FLAG_REASONS = ["not_for_us", "too_intimate", "repetitive"];

export const questionIdField = createTextField(100);

export const flagSchema = yup.object({
  questionId: questionIdField.required(),
  reason: createChoiceField(FLAG_REASONS).required(),
});

export const preferencesSchema = yup.object({
  avoidedTopics: yup
    .array(createChoiceField(TOPICS).required())
    .max(TOPICS.length),
  sensitiveOptIn: createBooleanField(),
});

export const moodSchema = yup.object({
  value: createIntegerField(1, 5).required(),
});

export const ownQuestionSchema = yup.object({
  text: createTextField(OWN_QUESTION_MAX_LENGTH).required(
    "Write your question first.",
  ),
});

export const newOwnQuestionSchema = ownQuestionSchema.shape({
  id: createIdField(),
});

export const countdownSchema = yup.object({
  meetAt: createInstantField().nullable().defined(),
});

export const countdownFormSchema = yup.object({
  date: createDateField().required("Pick a day."),
  time: createStringField().required("Pick a time."),
});
