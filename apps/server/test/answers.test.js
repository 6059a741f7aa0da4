import { DAY_MS, FREE_WRITING_QUESTION_ID } from "@twomorrow/rules";
import { answerToday, createCouple } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import { setTodayQuestion } from "./support/days.js";

const server = setUpSuiteServer();
let alex, sam, day, answerPath;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  day = await alex.get("/today");
  answerPath = `/days/${day.id}/answer`;
});

test("both partners get the same question and secret", async () => {
  expect(await sam.get("/today")).toMatchObject({
    id: day.id,
    date: "2027-03-10",
    question: { text: day.question.text },
    secretText: day.secretText,
    state: "open",
  });
});

test("one answer stays hidden from the partner", async () => {
  await alex.put(answerPath, { text: "The ferry home" });

  const today = await sam.get("/today");

  expect(today).toMatchObject({
    state: "half",
    partnerAnswered: true,
    partnerAnswer: null,
  });
  expect(JSON.stringify(today)).not.toContain("ferry home");
});

test("the second answer unlocks both", async () => {
  await alex.put(answerPath, { text: "First" });
  await sam.put(answerPath, { text: "Second" });

  expect(await alex.get("/today")).toMatchObject({
    state: "unlocked",
    myAnswer: { text: "First" },
    partnerAnswer: { text: "Second" },
    streak: 1,
  });
});

test("the unlock reaches the partner's socket with ids only", async () => {
  const socket = await openSocket(server, alex);

  await answerToday(alex, sam);

  expect(await socket.waitForEvent("unlocked")).toEqual({
    type: "unlocked",
    id: day.id,
    resources: expect.arrayContaining(["today"]),
  });
});

test("an answer can be edited until the unlock", async () => {
  await alex.put(answerPath, { text: "Draft" });
  await alex.put(answerPath, { text: "Final" });

  const unlockedDay = await sam.put(answerPath, { text: "Mine" });

  expect(unlockedDay.partnerAnswer.text).toBe("Final");
});

test("an edit after the unlock is refused", async () => {
  await answerToday(alex, sam);

  const response = await alex.request("PUT", answerPath, { text: "Changed" });

  expect(response).toMatchObject({
    status: 409,
    body: { error: "answer_locked" },
  });
});

test("a retry after the unlock succeeds and changes nothing", async () => {
  await alex.put(answerPath, { text: "First" });
  await sam.put(answerPath, { text: "Second" });
  const todayBefore = await sam.get("/today");

  await sam.put(answerPath, { text: "Second" });

  expect(await sam.get("/today")).toEqual(todayBefore);
});

test("concurrent answers unlock once", async () => {
  const days = await Promise.all([
    alex.put(answerPath, { text: "First" }),
    sam.put(answerPath, { text: "Second" }),
  ]);

  expect(days.map(({ state }) => state).sort()).toEqual(["half", "unlocked"]);
  expect((await alex.get("/today")).streak).toBe(1);
});

test("an edit that races the unlock either lands first or is refused", async () => {
  await alex.put(answerPath, { text: "Draft" });

  const [edit, unlockedDay] = await Promise.all([
    alex.request("PUT", answerPath, { text: "Final" }),
    sam.put(answerPath, { text: "Mine" }),
  ]);

  expect([
    [200, "Final"],
    [409, "Draft"],
  ]).toContainEqual([edit.status, unlockedDay.partnerAnswer.text]);
});

test("concurrent reads of a new day create one item", async () => {
  server.clock.advanceBy(DAY_MS);

  const [first, second] = await Promise.all([
    alex.get("/today"),
    sam.get("/today"),
  ]);

  expect(second).toMatchObject({ id: first.id, date: "2027-03-11" });
});

test("an answer sent across the rollover stays with its question", async () => {
  server.clock.advanceBy(DAY_MS);

  const answeredDay = await alex.put(answerPath, { text: "For yesterday" });

  expect(answeredDay.date).toBe("2027-03-10");
  expect((await alex.get("/today")).myAnswer).toBeNull();
});

test.each([
  ["2,000 characters", "a".repeat(2000), 200],
  ["2,001 characters", "a".repeat(2001), 400],
  ["only spaces", "  \n ", 400],
])(
  "an answer of %s returns the expected status",
  async (_label, text, expectedStatus) => {
    const response = await alex.request("PUT", answerPath, { text });

    expect(response.status).toBe(expectedStatus);
  },
);

test("line endings and outer spaces are normalized", async () => {
  const { myAnswer } = await alex.put(answerPath, { text: " one\r\ntwo\0 " });

  expect(myAnswer.text).toBe("one\ntwo");
});

test("a free-writing card counts for the streak", async () => {
  await setTodayQuestion(server, alex, FREE_WRITING_QUESTION_ID);

  await answerToday(alex, sam);

  expect(await sam.get("/today")).toMatchObject({
    question: { id: FREE_WRITING_QUESTION_ID },
    streak: 1,
  });
});
