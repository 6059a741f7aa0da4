import { DAY_MS, listDates } from "@twomorrow/rules";
import { answerToday, createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import sql from "sql-template-tag";
import { beforeEach, describe, expect, test } from "vitest";
import { loadViewerByToken } from "#utils/viewer";
import { openNextDay, setTodayQuestion } from "./support/days.js";

const server = setUpSuiteServer();
let alex, sam, coupleId;

beforeEach(async () => {
  ({ alex, sam, coupleId } = await createCouple(server));
});

async function listArchiveDates(params = {}) {
  const dates = [];
  let cursor = "";
  while (cursor !== null) {
    const page = await alex.get(
      `/days?${new URLSearchParams({ ...params, cursor })}`,
    );
    dates.push(...page.days.map((day) => day.date));
    cursor = page.nextCursor;
  }
  return dates;
}

async function insertUnlockedDays(dates, text) {
  const { sealer, now } = await loadViewerByToken(server.services, alex.token);
  await server.db.query(sql`
    WITH inserted AS (
      INSERT INTO days (couple_id, date, question_id, secret_id, state)
      SELECT ${coupleId}, unnest(${dates}::date[]), 'everyday-001', 'secret-001', 'unlocked'
      RETURNING id)
    INSERT INTO answers (day_id, user_id, text, on_time, written_at)
    SELECT id, unnest(${[alex.id, sam.id]}::uuid[]), ${sealer.seal(text)}, true, ${now} FROM inserted`);
}

test("the pages hold every past day once, newest first", async () => {
  server.clock.advanceBy(25 * DAY_MS);

  expect(await listArchiveDates()).toEqual(
    listDates("2027-03-10", "2027-04-03").reverse(),
  );
});

test("today is listed once it is unlocked", async () => {
  await answerToday(alex, sam);

  expect(await listArchiveDates()).toEqual(["2027-03-10"]);
});

test("the archive hides a locked answer", async () => {
  await answerToday(sam);
  await openNextDay(server, alex);

  const { days } = await alex.get("/days");

  expect(days).toMatchObject([{ partnerAnswered: true, partnerAnswer: null }]);
});

test("the unanswered filter lists the days that lack the viewer's answer", async () => {
  for (const answerers of [[alex, sam], [alex], [sam]]) {
    await answerToday(...answerers);
    server.clock.advanceBy(DAY_MS);
  }
  server.clock.advanceBy(DAY_MS);

  expect(await listArchiveDates({ filter: "unanswered" })).toEqual([
    "2027-03-13",
    "2027-03-12",
  ]);
});

describe("search", () => {
  test.each([
    ["case and accents", "CAFE"],
    ["a straight apostrophe", "nonna's"],
    ["words from both answers", "  ferry   café "],
    ["the question", "warning label"],
    ["a reply", "pistachio"],
  ])("matches across %s", async (_name, q) => {
    const { id, date } = await setTodayQuestion(server, alex, "everyday-001");
    await alex.put(`/days/${id}/answer`, { text: "Nonna’s café" });
    await sam.put(`/days/${id}/answer`, { text: "The ferry" });
    await sam.put(`/days/${id}/reply`, { text: "Pistachio again?" });

    expect(await listArchiveDates({ q })).toEqual([date]);
  });

  test.each(["%", ".*", "(("])("treats %s as plain text", async (q) => {
    await answerToday(alex, sam);

    expect(await listArchiveDates({ q })).toEqual([]);
  });

  test("never matches a locked answer", async () => {
    await answerToday(sam);
    await openNextDay(server, alex);

    expect(await listArchiveDates({ q: "Sam on" })).toEqual([]);
  });

  test("pages through matches that are spread over years", async () => {
    const dates = listDates("2025-01-01", "2027-03-01").reverse();
    const matchingDates = dates.filter((date) => date.endsWith("-01"));
    await insertUnlockedDays(matchingDates, "Rabbits");
    await insertUnlockedDays(
      dates.filter((date) => !date.endsWith("-01")),
      "Toast",
    );

    expect(await listArchiveDates({ q: "rabbit" })).toEqual(matchingDates);
  });
});

describe("the summary", () => {
  test("keeps the best streak and the total after a missed day", async () => {
    for (const gapInDays of [1, 2, 0]) {
      await answerToday(alex, sam);
      server.clock.advanceBy(gapInDays * DAY_MS);
    }

    expect(await alex.get("/days/summary")).toEqual({
      bestStreak: 2,
      unlockedDayCount: 3,
      yearAgoDay: null,
    });
  });

  test("holds the unlocked day of a year ago", async () => {
    await insertUnlockedDays(
      listDates("2026-03-09", "2026-03-11"),
      "Back then",
    );

    expect((await alex.get("/days/summary")).yearAgoDay).toMatchObject({
      date: "2026-03-10",
      partnerAnswer: { text: "Back then" },
    });
  });
});
