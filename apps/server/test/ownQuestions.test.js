import { randomUUID } from "node:crypto";
import { DAY_MS } from "@twomorrow/rules";
import { answerToday, createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import { exportDays } from "#api/days/exportRecords";
import { loadViewerByToken } from "#utils/viewer";
import { openNextDay, setTodayQuestion } from "./support/days.js";

const TEXT = "What were you thinking on the ferry?";
const server = setUpSuiteServer();
let alex, sam, question, questionPath;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  await alex.get("/today");
  question = await alex.post("/questions", { id: randomUUID(), text: TEXT });
  questionPath = `/questions/${question.id}`;
});

async function listQueuedTexts() {
  return (await alex.get("/questions")).questions.map(({ text }) => text);
}

test("an own question arrives on exactly one coming day", async () => {
  const issuedQuestions = [];

  for (let dayCount = 0; dayCount < 30; dayCount += 1) {
    issuedQuestions.push((await openNextDay(server, sam)).question);
  }

  expect(issuedQuestions.filter(({ authorId }) => authorId)).toMatchObject([
    { text: TEXT, authorId: alex.id },
  ]);
});

test("an own question is never spent on a missed day", async () => {
  server.clock.advanceBy(19 * DAY_MS);

  const { days } = await sam.get("/days");

  expect(days.map((day) => day.question.authorId)).toEqual(
    Array(19).fill(null),
  );
});

test("a repeated create makes one question", async () => {
  await alex.post("/questions", { id: question.id, text: TEXT });

  expect(await listQueuedTexts()).toEqual([TEXT]);
});

test("the author can edit a queued question", async () => {
  await alex.patch(questionPath, { text: " On the bus? " });

  expect(await listQueuedTexts()).toEqual(["On the bus?"]);
});

test("the author can delete a queued question", async () => {
  await alex.delete(questionPath);

  expect(await listQueuedTexts()).toEqual([]);
});

test.each(["PATCH", "DELETE"])(
  "the partner's %s finds no question",
  async (method) => {
    expect(
      (await sam.request(method, questionPath, { text: "Mine?" })).status,
    ).toBe(404);
  },
);

test("the partner cannot read a question by creating one with its id", async () => {
  const response = await sam.request("POST", "/questions", {
    id: question.id,
    text: "Mine?",
  });

  expect(response.status).toBe(404);
});

test.each(["PATCH", "DELETE"])(
  "%s is refused once the question is issued",
  async (method) => {
    await setTodayQuestion(server, alex, question.id);

    const response = await alex.request(method, questionPath, {
      text: "Changed?",
    });

    expect(response).toMatchObject({
      status: 409,
      body: { error: "question_issued" },
    });
  },
);

test("a low mood returns an issued question to the queue", async () => {
  await setTodayQuestion(server, alex, question.id);
  await sam.patch("/preferences", { sensitiveOptIn: true });

  await sam.put("/preferences/mood", { value: 2 });

  expect(await listQueuedTexts()).toEqual([TEXT]);
});

test("a flagged question looks queued to its author", async () => {
  await setTodayQuestion(server, alex, question.id);

  await sam.post("/flags", { questionId: question.id, reason: "not_for_us" });

  expect((await alex.get("/questions")).questions).toEqual([question]);
});

test("a flag does not expose later edits of a swapped question", async () => {
  await setTodayQuestion(server, alex, question.id);
  await sam.post("/flags", { questionId: question.id, reason: "not_for_us" });

  await alex.patch(questionPath, { text: "A new surprise?" });

  expect((await sam.get("/flags")).flags).toMatchObject([
    { question: { text: null } },
  ]);
});

test("a 21st queued question is refused", async () => {
  for (let count = 1; count < 20; count += 1)
    await alex.post("/questions", { text: TEXT });

  const response = await alex.request("POST", "/questions", { text: TEXT });

  expect(response.body.error).toBe("too_many_questions");
  expect(await listQueuedTexts()).toHaveLength(20);
});

test("deleting the author's account erases an issued question and keeps the partner's answer", async () => {
  await setTodayQuestion(server, alex, question.id);
  await answerToday(alex, sam);
  const viewer = await loadViewerByToken(server.services, sam.token);

  await alex.delete("/me");

  expect(await exportDays(server.db, viewer, { ownOnly: true })).toMatchObject({
    days: [
      { question: { text: null }, myAnswer: { text: "Sam on 2027-03-10" } },
    ],
  });
});
