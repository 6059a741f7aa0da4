import { HOUR_MS, MINUTE_MS, TOPICS } from "@twomorrow/rules";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import fc from "fast-check";
import { DateTime } from "luxon";
import { beforeEach, expect, test } from "vitest";
import { isBusyDay } from "#api/events/busyTimes";
import { findFreeGaps } from "#api/ideas/gaps";
import { readContentFile } from "#utils/content";
import { loadViewerByToken } from "#utils/viewer";
import { importFile, readCalendarFixture } from "./support/calendars.js";

const IDEAS_BY_ID = new Map(
  readContentFile("ideas.json").map((idea) => [idea.id, idea]),
);
const TOMORROW = "2027-03-11";

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

function parseRomeTime(instant) {
  return DateTime.fromISO(instant, { zone: "Europe/Rome" });
}

function addOwnEvent(user, startTime, endTime, fields) {
  return user.post("/events", {
    title: "Commitment",
    ownerId: user.id,
    start: `${TOMORROW}T${startTime}`,
    end: `${TOMORROW}T${endTime}`,
    ...fields,
  });
}

/** The gaps of `date` as "HH:mm-HH:mm" in Rome. */
async function listGapHours(date = TOMORROW) {
  const { gaps } = await alex.get("/ideas");
  return gaps
    .filter(({ start }) => parseRomeTime(start).toISODate() === date)
    .map(({ start, end }) =>
      [start, end]
        .map((time) => parseRomeTime(time).toFormat("HH:mm"))
        .join("-"),
    );
}

async function listOfferedIdeas(user) {
  const { gaps } = await user.get("/ideas");
  return gaps.flatMap((gap) =>
    gap.ideas.map((idea) => ({ ...IDEAS_BY_ID.get(idea.id), ...idea, gap })),
  );
}

test("an empty calendar has one gap a day for two weeks, from now", async () => {
  const { gaps } = await alex.get("/ideas");

  expect(gaps).toHaveLength(14);
  expect(gaps[0].start).toBe("2027-03-10T11:15:00.000Z");
  expect(gaps[13]).toMatchObject({
    start: "2027-03-23T07:00:00.000Z",
    end: "2027-03-23T22:00:00.000Z",
  });
});

test("a gap needs two hours in which both are free", async () => {
  await addOwnEvent(alex, "09:59", "15:00");
  await addOwnEvent(sam, "14:00", "21:00");

  expect(await listGapHours()).toEqual(["21:00-23:00"]);
});

test("a routine blocks every day but a skipped one", async () => {
  const { id } = await addOwnEvent(sam, "09:00", "18:00", {
    rrule: "FREQ=DAILY",
  });
  await sam.put(`/events/${id}/skips/2027-03-16`);

  expect(await listGapHours("2027-03-15")).toEqual(["18:00-23:00"]);
  expect(await listGapHours("2027-03-16")).toEqual(["08:00-23:00"]);
});

test("an all-day event blocks its day", async () => {
  await sam.post("/events", {
    title: "Conference",
    start: TOMORROW,
    end: TOMORROW,
  });

  expect(await listGapHours()).toEqual([]);
});

test.each([
  ["google", "2027-03-20"],
  ["outlook", "2027-03-11"],
])(
  "an event that %s marks as free time blocks nothing",
  async (program, date) => {
    await importFile(sam, readCalendarFixture(program));

    expect(await listGapHours(date)).toEqual(["08:00-23:00"]);
  },
);

test("an invitation that the importer declined blocks nothing", async () => {
  await importFile(
    sam,
    readCalendarFixture("google").replace("ACCEPTED", "DECLINED"),
  );

  expect(await listGapHours("2027-03-12")).toEqual(["08:00-23:00"]);
});

test("gaps lie where both partners are awake", async () => {
  await sam.patch("/me", { tz: "America/New_York" });

  expect(await listGapHours()).toEqual(["14:00-23:00"]);
});

test("a gap has the partner’s UTC offset on its own date", async () => {
  await sam.patch("/me", { tz: "America/New_York" });

  const { gaps } = await alex.get("/ideas");

  // New York’s clocks go forward on 14 March, the fifth day.
  expect(gaps[3].partnerUtcOffsetMinutes).toBe(-300);
  expect(gaps[4].partnerUtcOffsetMinutes).toBe(-240);
});

test.each([
  ["Europe/Rome", false],
  ["America/New_York", true],
])(
  "with a partner in %s, every idea has distance: %s",
  async (tz, expected) => {
    await sam.patch("/me", { tz });

    const ideas = await listOfferedIdeas(alex);

    expect(new Set(ideas.map(({ distance }) => distance))).toEqual(
      new Set([expected]),
    );
  },
);

test("every idea fits its gap’s length and time of day", async () => {
  await addOwnEvent(alex, "10:00", "14:00", { rrule: "FREQ=DAILY" });
  await addOwnEvent(sam, "17:00", "20:30", { rrule: "FREQ=DAILY;INTERVAL=2" });

  const ideas = await listOfferedIdeas(alex);

  expect(ideas.length).toBeGreaterThan(300);
  for (const { start, end, minutes, timesOfDay, gap } of ideas) {
    const timeOfDay = ["night", "morning", "afternoon", "evening"][
      Math.floor(parseRomeTime(start).hour / 6)
    ];
    expect(timesOfDay).toContain(timeOfDay);
    expect(Date.parse(end) - Date.parse(start)).toBe(minutes * MINUTE_MS);
    expect(start >= gap.start && end <= gap.end).toBe(true);
  }
});

test.each([
  ["11:01", "13:01"],
  ["17:01", "19:01"],
  ["21:00", "23:00"],
])(
  "a gap from %s to %s has ten ideas with every topic avoided",
  async (gapStart, gapEnd) => {
    await sam.patch("/preferences", { avoidedTopics: TOPICS });
    await addOwnEvent(alex, "00:00", gapStart, { rrule: "FREQ=DAILY" });
    await addOwnEvent(alex, gapEnd, "23:59", { rrule: "FREQ=DAILY" });

    const { gaps } = await alex.get("/ideas");

    expect(gaps.map(({ ideas }) => ideas.length)).toEqual(Array(14).fill(10));
  },
);

test("the partner’s avoided topics are kept out", async () => {
  await sam.patch("/preferences", { avoidedTopics: TOPICS });

  const ideas = await listOfferedIdeas(alex);

  expect(ideas.map(({ tags }) => tags)).toEqual(Array(140).fill([]));
});

test("both partners see the same ideas", async () => {
  expect(await sam.get("/ideas")).toEqual(await alex.get("/ideas"));
});

test("each gap opens with a different idea", async () => {
  const { gaps } = await alex.get("/ideas");

  expect(new Set(gaps.map(({ ideas }) => ideas[0].id)).size).toBe(gaps.length);
});

test("an hour is in a gap exactly when it is one of two free hours in a row", () => {
  const dayStart = Date.parse(TOMORROW);
  const hours = Array.from(
    { length: 24 },
    (_, hour) => dayStart + hour * HOUR_MS,
  );
  const intervals = fc
    .tuple(fc.constantFrom(...hours), fc.integer({ min: 1, max: 6 }))
    .map(([start, hourCount]) => ({ start, end: start + hourCount * HOUR_MS }));
  const zones = fc.constantFrom(
    "UTC",
    "Asia/Tokyo",
    "America/Los_Angeles",
    "Pacific/Fiji",
  );
  const isCovered = (time, list) =>
    list.some(({ start, end }) => start <= time && time < end);

  fc.assert(
    fc.property(
      fc.array(intervals, { maxLength: 5 }),
      zones,
      (busyIntervals, tz) => {
        const isFree = (time) =>
          !isCovered(time, busyIntervals) &&
          ["UTC", tz]
            .map((zone) => DateTime.fromMillis(time, { zone }).hour)
            .every((hour) => hour >= 8 && hour < 23);
        const viewer = {
          now: new Date(dayStart),
          user: { tz: "UTC" },
          partner: { tz },
        };

        const gaps = findFreeGaps(
          viewer,
          { from: TOMORROW, to: TOMORROW },
          busyIntervals,
        );

        expect(hours.filter((time) => isCovered(time, gaps))).toEqual(
          hours.filter(
            (time) =>
              isFree(time) &&
              (isFree(time - HOUR_MS) || isFree(time + HOUR_MS)),
          ),
        );
      },
    ),
  );
});

test.each([
  [["09:00-17:00"], true],
  [["09:00-16:00"], false],
  [["09:00-15:00", "10:00-16:00"], false],
  [["09:00-09:30", "11:00-11:30", "14:00-14:30", "17:00-17:30"], true],
])("a day with %j counts as busy: %s", async (spans, expected) => {
  for (const span of spans) await addOwnEvent(sam, ...span.split("-"));
  const viewer = await loadViewerByToken(server.services, alex.token);

  expect(await isBusyDay(server.db, viewer, TOMORROW)).toBe(expected);
});
