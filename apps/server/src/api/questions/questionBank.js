import { FREE_WRITING_QUESTION_ID } from "@twomorrow/rules";
import { readContentDirectory, readContentFile } from "#utils/content";

export const QUESTIONS = readContentDirectory("questions");
export const SECRETS = readContentFile("secrets.json");

/** Issued when the hard filters leave no question. */
export const FREE_WRITING_QUESTION = {
  id: FREE_WRITING_QUESTION_ID,
  text: "A blank page today. What would you like to tell me?",
  tags: [],
  intensity: 1,
  premium: false,
};

export const QUESTIONS_BY_ID = new Map(
  [...QUESTIONS, FREE_WRITING_QUESTION].map((item) => [item.id, item]),
);
export const SECRETS_BY_ID = new Map(SECRETS.map((item) => [item.id, item]));
