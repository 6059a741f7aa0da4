import * as yup from "yup";
import { createTextField } from "./fields.js";

export const ANSWER_MAX_LENGTH = 2000;

export const answerSchema = yup.object({
  text: createTextField(ANSWER_MAX_LENGTH).required("Write a few words first."),
  questionId: createTextField(100),
});
