import { pairUsers } from "@twomorrow/dev/server/testLogins";
import { answerToday, createCouple, createUser } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test } from "vitest";
import { exportDays } from "#api/days/exportRecords";
import { exportQuestions } from "#api/questions/exportRecords";
import { loadViewerByToken } from "#utils/viewer";
import { drainEvents, setTodayQuestion } from "./support/days.js";

const QUESTION_ID = "exes-001";
const server = setUpSuiteServer();
let alex, sam;

const PRIVATE_WRITES = [
  [
    "a flag",
    "post",
    "/flags",
    { questionId: QUESTION_ID, reason: "too_intimate" },
  ],
  ["an avoided topic", "patch", "/preferences", { avoidedTopics: ["exes"] }],
  ["a low mood", "put", "/preferences/mood", { value: 1 }],
];

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  await alex.patch("/preferences", { sensitiveOptIn: true });
  await setTodayQuestion(server, alex, QUESTION_ID);
});

async function exportRecords(user, { ownOnly = false } = {}) {
  const viewer = await loadViewerByToken(server.services, user.token);
  if (ownOnly) viewer.partner = null;
  return {
    ...(await exportDays(server.db, viewer, { ownOnly })),
    ...(await exportQuestions(server.db, viewer, { ownOnly })),
  };
}

function readEverything(user) {
  const paths = [
    "/me",
    "/today",
    "/days",
    "/flags",
    "/preferences",
    "/questions",
  ];
  return Promise.all([
    ...paths.map((path) => user.get(path)),
    exportRecords(user),
  ]);
}

async function sendPrivateWrites() {
  for (const [, method, path, body] of PRIVATE_WRITES)
    await alex[method](path, body);
}

describe.each(PRIVATE_WRITES)("%s", (_name, method, path, body) => {
  test("that causes a swap sends the partner an event with no cause", async () => {
    const socket = await openSocket(server, sam);

    await alex[method](path, body);

    expect(await drainEvents(socket, alex)).toEqual([
      { type: "changed", resources: ["today", "days", "ownQuestions"] },
    ]);
  });

  test("that causes no swap sends the partner no event", async () => {
    await answerToday(sam);
    const socket = await openSocket(server, sam);

    await alex[method](path, body);

    expect(await drainEvents(socket, alex)).toEqual([]);
  });

  test("that causes no swap changes nothing that the partner can read", async () => {
    await answerToday(sam);
    const responsesBefore = await readEverything(sam);

    await alex[method](path, body);

    expect(await readEverything(sam)).toEqual(responsesBefore);
  });
});

test("a queued question leaves no trace for the partner", async () => {
  const responsesBefore = await readEverything(sam);
  const socket = await openSocket(server, sam);

  await alex.post("/questions", { text: "A surprise?" });

  expect(await readEverything(sam)).toEqual(responsesBefore);
  expect(await drainEvents(socket, alex)).toEqual([]);
});

test("a new couple inherits no flag, topic or mood", async () => {
  await sendPrivateWrites();
  await alex.delete("/couple");

  await pairUsers(alex, await createUser(server));

  expect(await exportRecords(alex)).toMatchObject({
    flags: [],
    avoidedTopics: [],
    moods: [],
  });
});

test("the export holds one's own private choices", async () => {
  await sendPrivateWrites();

  expect(await exportRecords(alex)).toMatchObject({
    flags: [{ reason: "too_intimate" }],
    avoidedTopics: [{ topic: "exes" }],
    moods: [{ value: 1 }],
  });
});

test("the export leaves out a locked answer", async () => {
  await answerToday(sam);

  expect((await exportRecords(alex)).days).toMatchObject([
    { partnerAnswer: null },
  ]);
});

test("an own-only export leaves out everything that the partner wrote", async () => {
  const question = await sam.post("/questions", { text: "Sam asks this?" });
  const day = await setTodayQuestion(server, sam, question.id);
  await answerToday(alex, sam);
  await sam.put(`/days/${day.id}/reply`, { text: "Sam replies" });

  const exportedText = JSON.stringify(
    await exportRecords(alex, { ownOnly: true }),
  );

  expect(exportedText).toContain("Alex on");
  expect(exportedText).not.toContain("Sam");
});
