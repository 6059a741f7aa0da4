import { answerToday, createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import { loadPickerContext } from "#api/questions/pickerContext";
import { QUESTIONS } from "#api/questions/questionBank";
import { loadViewerByToken } from "#utils/viewer";
import { openNextDay } from "./support/days.js";

const server = setUpSuiteServer();
let alex, sam, day;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  day = await alex.get("/today");
});

function flagQuestion(user, { question } = day) {
  return user.post("/flags", { questionId: question.id, reason: "not_for_us" });
}

async function getPickerContext() {
  return loadPickerContext(
    server.db,
    await loadViewerByToken(server.services, sam.token),
  );
}

test("a flag swaps an unanswered question for both partners", async () => {
  const flag = await flagQuestion(alex);

  const today = await sam.get("/today");
  expect(flag.swapped).toBe(true);
  expect(today).toMatchObject({ id: day.id, secretText: day.secretText });
  expect(today.question.id).not.toBe(day.question.id);
});

test("a flag leaves a question that has an answer", async () => {
  await answerToday(sam);

  const flag = await flagQuestion(alex);

  expect(flag.swapped).toBe(false);
  expect((await alex.get("/today")).question).toEqual(day.question);
});

test("a flag swaps the unanswered question of a past day", async () => {
  await openNextDay(server, alex);
  await openNextDay(server, alex);

  await flagQuestion(alex);

  expect((await alex.get(`/days/${day.id}`)).question.id).not.toBe(
    day.question.id,
  );
});

test("an answer to the swapped question is refused", async () => {
  await flagQuestion(alex);

  const response = await sam.request("PUT", `/days/${day.id}/answer`, {
    text: "Too late",
    questionId: day.question.id,
  });

  expect(response).toMatchObject({
    status: 409,
    body: { error: "question_changed" },
  });
});

test("an answer that races a flag never lands on the new question", async () => {
  const body = { text: "Mine", questionId: day.question.id };

  await Promise.all([
    flagQuestion(alex),
    sam.request("PUT", `/days/${day.id}/answer`, body),
  ]);

  const { question, myAnswer } = await sam.get("/today");
  expect(myAnswer !== null).toBe(question.id === day.question.id);
});

test("two simultaneous flags are both kept and cause one swap", async () => {
  const flags = await Promise.all([flagQuestion(alex), flagQuestion(sam)]);

  expect(flags.map(({ swapped }) => swapped).sort()).toEqual([false, true]);
  expect((await getPickerContext()).flags).toHaveLength(2);
});

test("a swapped question counts as shown", async () => {
  await flagQuestion(alex);

  expect((await getPickerContext()).shownDates.get(day.question.id)).toBe(
    day.date,
  );
});

test("a flag is listed for the flagger alone", async () => {
  await flagQuestion(alex);

  expect((await alex.get("/flags")).flags).toMatchObject([
    {
      question: { text: day.question.text },
      reason: "not_for_us",
      flaggedOn: day.date,
    },
  ]);
  expect((await sam.get("/flags")).flags).toEqual([]);
});

test("undoing a flag lifts its ban", async () => {
  const flag = await flagQuestion(alex);

  await alex.delete(`/flags/${flag.id}`);

  expect((await getPickerContext()).flags).toEqual([]);
});

test("the partner cannot undo a flag", async () => {
  const flag = await flagQuestion(alex);

  expect((await sam.request("DELETE", `/flags/${flag.id}`)).status).toBe(404);
});

test("a question that the couple never saw cannot be flagged", async () => {
  const premiumQuestion = QUESTIONS.find(({ premium }) => premium);
  const body = { questionId: premiumQuestion.id, reason: "repetitive" };

  expect((await alex.request("POST", "/flags", body)).status).toBe(404);
});

test("flags of one day are paged without a gap or a repeat", async () => {
  for (let flagCount = 0; flagCount < 22; flagCount += 1) {
    await flagQuestion(alex, await alex.get("/today"));
  }

  const firstPage = await alex.get("/flags");
  const lastPage = await alex.get(`/flags?cursor=${firstPage.nextCursor}`);

  const flags = [...firstPage.flags, ...lastPage.flags];
  expect(flags).toHaveLength(22);
  expect(new Set(flags.map(({ id }) => id)).size).toBe(22);
});
