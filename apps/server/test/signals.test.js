import { DAY_MS } from "@twomorrow/rules";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import { QUESTIONS_BY_ID } from "#api/questions/questionBank";
import { listSignals } from "#api/questions/signals";
import { loadViewerByToken } from "#utils/viewer";
import { openNextDay } from "./support/days.js";

const server = setUpSuiteServer();
const LONG_WORKDAYS = {
  title: "Work",
  start: "2027-03-10T08:00",
  end: "2027-03-10T18:00",
  rrule: "FREQ=DAILY",
};
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

async function getSignals() {
  return listSignals(
    server.db,
    await loadViewerByToken(server.services, alex.token),
  );
}

function buildTrip(start, end) {
  return { title: "Away", start, end, stops: [] };
}

test("a couple with nothing going on has no signal", async () => {
  expect(await getSignals()).toEqual([]);
});

test.each([
  ["trip-ahead", "post", "/trips", buildTrip("2027-03-24", "2027-03-28")],
  ["trip-ended", "post", "/trips", buildTrip("2027-03-01", "2027-03-05")],
  ["countdown", "put", "/countdown", { meetAt: "2027-03-20T18:00:00Z" }],
  ["birthday", "patch", "/me", { birthDate: "1992-03-13" }],
  ["memory", "post", "/memories", { title: "The lake", date: "2027-03-08" }],
  [
    "goal",
    "post",
    "/goals",
    { title: "Sofa", targetCents: 90000, currency: "EUR" },
  ],
  ["quick", "post", "/events", LONG_WORKDAYS],
])(
  "%s follows from the partner's %s %s",
  async (signal, method, path, body) => {
    await sam[method](path, body);

    expect(await getSignals()).toEqual([signal]);
  },
);

test.each([
  ["a distant trip", "post", "/trips", buildTrip("2027-03-25", "2027-03-28")],
  ["an old trip", "post", "/trips", buildTrip("2027-03-01", "2027-03-04")],
  [
    "a distant meeting",
    "put",
    "/countdown",
    { meetAt: "2027-06-01T18:00:00Z" },
  ],
  ["yesterday's birthday", "patch", "/me", { birthDate: "1992-03-09" }],
  [
    "an old memory",
    "post",
    "/memories",
    { title: "The lake", date: "2026-08-01" },
  ],
])("%s is no signal", async (_name, method, path, body) => {
  await sam[method](path, body);

  expect(await getSignals()).toEqual([]);
});

test("a birthday on 29 February also counts in a common year", async () => {
  server.clock.setTime("2027-02-27T11:00:00Z");
  ({ alex } = await createCouple(server, { sam: { birthDate: "1992-02-29" } }));

  expect(await getSignals()).toEqual(["birthday"]);
});

test("the card names a signal exactly when it shaped the choice", async () => {
  await sam.post("/events", LONG_WORKDAYS);
  const questions = [];

  for (let dayCount = 0; dayCount < 20; dayCount += 1) {
    questions.push((await openNextDay(server, alex)).question);
  }

  const expectedSignals = questions.map(({ id }) =>
    QUESTIONS_BY_ID.get(id).tags.includes("quick") ? "quick" : null,
  );
  expect(expectedSignals).toContain("quick");
  expect(questions.map(({ signal }) => signal)).toEqual(expectedSignals);
});

test("missed days are not labelled with today's experiences", async () => {
  await alex.get("/today");
  await sam.post("/events", LONG_WORKDAYS);
  server.clock.advanceBy(10 * DAY_MS);

  const { days } = await alex.get("/days");

  expect(days.map((day) => day.question.signal)).toEqual(Array(10).fill(null));
});
