import {
  createIntegerField,
  QUIZ_MAX_ANSWER,
  QUIZ_MIN_ANSWER,
} from "@twomorrow/rules";
import * as yup from "yup";
import { readContentFile } from "#utils/content";

export const { traits: TRAITS, statements: STATEMENTS } =
  readContentFile("quiz.json");

const answerField = createIntegerField(QUIZ_MIN_ANSWER, QUIZ_MAX_ANSWER);

/** `answers` maps any subset of the statement ids to a value. */
export const quizAnswersSchema = yup.object({
  answers: yup
    .object(Object.fromEntries(STATEMENTS.map(({ id }) => [id, answerField])))
    .strict()
    .noUnknown("answers must have statement ids as its keys.")
    .default(undefined)
    .required(),
});
