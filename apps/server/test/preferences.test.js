import { HOUR_MS, MINUTE_MS, TOPICS } from "@twomorrow/rules";
import {
  answerToday,
  buildWriteHeaders,
  createCouple,
} from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test } from "vitest";
import { loadPrivateChoices } from "#api/questions/pickerContext";
import { QUESTIONS_BY_ID } from "#api/questions/questionBank";
import { loadViewerByToken } from "#utils/viewer";
import { setTodayQuestion } from "./support/days.js";

const DEEP_QUESTION_ID = "exes-001";
const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  await setTodayQuestion(server, alex, DEEP_QUESTION_ID);
});

async function getCoupleChoices() {
  return loadPrivateChoices(
    server.db,
    await loadViewerByToken(server.services, alex.token),
  );
}

async function getTodayQuestion() {
  return QUESTIONS_BY_ID.get((await sam.get("/today")).question.id);
}

async function checkInMood(user, value, headers) {
  await user.patch("/preferences", { sensitiveOptIn: true });
  return user.put("/preferences/mood", { value }, headers);
}

test("a new user avoids nothing and has not opted in", async () => {
  expect(await alex.get("/preferences")).toEqual({
    avoidedTopics: [],
    sensitiveOptIn: false,
    mood: null,
  });
});

describe("avoided topics", () => {
  test("are the union of both lists", async () => {
    await alex.patch("/preferences", { avoidedTopics: ["money", "work"] });
    await sam.patch("/preferences", { avoidedTopics: ["work", "faith"] });

    const { avoidedTopics } = await getCoupleChoices();

    expect(avoidedTopics.sort()).toEqual(["faith", "money", "work"]);
  });

  test("cannot be lifted by the partner", async () => {
    await alex.patch("/preferences", { avoidedTopics: ["money"] });

    await sam.patch("/preferences", { avoidedTopics: [] });

    expect((await getCoupleChoices()).avoidedTopics).toEqual(["money"]);
  });

  test("swap an unanswered question on one of them", async () => {
    await alex.patch("/preferences", { avoidedTopics: TOPICS });

    const { tags } = await getTodayQuestion();

    expect(tags.filter((tag) => TOPICS.includes(tag))).toEqual([]);
  });

  test("leave a question on another topic", async () => {
    await alex.patch("/preferences", { avoidedTopics: ["money"] });

    expect((await getTodayQuestion()).id).toBe(DEEP_QUESTION_ID);
  });

  test("are not replaced by an older offline edit", async () => {
    const headers = buildWriteHeaders(server.clock.now() - HOUR_MS);
    await alex.patch("/preferences", { avoidedTopics: ["loss"] });

    const preferences = await alex.patch(
      "/preferences",
      { avoidedTopics: [] },
      headers,
    );

    expect(preferences.avoidedTopics).toEqual(["loss"]);
  });

  test.each([[["weather"]], ["money"], [[null]], [null]])(
    "refuse %j",
    async (avoidedTopics) => {
      const response = await alex.request("PATCH", "/preferences", {
        avoidedTopics,
      });

      expect(response.status).toBe(400);
    },
  );
});

describe("a mood", () => {
  test("is refused without the opt-in", async () => {
    const response = await alex.request("PUT", "/preferences/mood", {
      value: 1,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { error: "opt_in_required" },
    });
  });

  test("is the lower of the partners' latest check-ins", async () => {
    await checkInMood(alex, 1);
    await checkInMood(alex, 5);
    await checkInMood(sam, 3);

    expect((await getCoupleChoices()).mood).toBe(3);
  });

  test.each([
    ["counts just within", -MINUTE_MS, 2],
    ["expires after", MINUTE_MS, null],
  ])("%s 48 hours", async (_name, offsetMs, expectedMood) => {
    await checkInMood(alex, 2);

    server.clock.advanceBy(48 * HOUR_MS + offsetMs);

    expect((await getCoupleChoices()).mood).toBe(expectedMood);
  });

  test("is not replaced by an older offline check-in", async () => {
    await checkInMood(alex, 4);

    const { mood } = await checkInMood(
      alex,
      1,
      buildWriteHeaders(server.clock.now() - HOUR_MS),
    );

    expect(mood).toEqual({ date: "2027-03-10", value: 4 });
  });

  test("is deleted by opting out", async () => {
    await checkInMood(alex, 1);

    await alex.patch("/preferences", { sensitiveOptIn: false });

    expect(
      (await alex.patch("/preferences", { sensitiveOptIn: true })).mood,
    ).toBeNull();
  });

  test("does not survive a simultaneous opt-out", async () => {
    await alex.patch("/preferences", { sensitiveOptIn: true });

    await Promise.all([
      alex.patch("/preferences", { sensitiveOptIn: false }),
      alex.request("PUT", "/preferences/mood", { value: 1 }),
    ]);

    expect((await getCoupleChoices()).mood).toBeNull();
  });

  test("of 2 swaps a deeper question that nobody has answered", async () => {
    await checkInMood(alex, 2);

    expect((await getTodayQuestion()).intensity).toBe(1);
  });

  test("of 2 leaves a question that has an answer", async () => {
    await answerToday(sam);

    await checkInMood(alex, 2);

    expect((await getTodayQuestion()).id).toBe(DEEP_QUESTION_ID);
  });

  test("of 3 swaps nothing", async () => {
    await checkInMood(alex, 3);

    expect((await getTodayQuestion()).id).toBe(DEEP_QUESTION_ID);
  });
});
