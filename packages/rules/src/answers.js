import * as yup from "yup";
import { createChoiceField, createTextField } from "./fields.js";
import { questionIdField } from "./questions.js";

export const ANSWER_MAX_LENGTH = 2000;
export const REPLY_MAX_LENGTH = 280;
const REACTIONS = ["love", "laugh", "moved", "surprised", "hug"];
export const QUESTION_CHANGED_MESSAGE =
  "The question changed while you were writing. Your words are still here.";

const EMPTY_TEXT_MESSAGE = "Write a few words first.";

export const answerSchema = yup.object({
  text: createTextField(ANSWER_MAX_LENGTH).required(EMPTY_TEXT_MESSAGE),
  questionId: questionIdField,
});

export const reactionSchema = yup.object({
  reaction: createChoiceField(REACTIONS).nullable().defined(),
});

export const replySchema = yup.object({
  text: createTextField(REPLY_MAX_LENGTH).required(EMPTY_TEXT_MESSAGE),
});

export const ARCHIVE_SEARCH_MAX_LENGTH = 100;

export const archiveQuerySchema = yup.object({
  q: createTextField(ARCHIVE_SEARCH_MAX_LENGTH),
  filter: createChoiceField(["all", "unanswered"]),
});
