import { readContentDirectory, readContentFile } from "#utils/content";

export const QUESTIONS = readContentDirectory("questions");
export const SECRETS = readContentFile("secrets.json");

export const QUESTIONS_BY_ID = new Map(
  QUESTIONS.map((item) => [item.id, item]),
);
export const SECRETS_BY_ID = new Map(SECRETS.map((item) => [item.id, item]));
