import { buildRoutineRule } from "@twomorrow/rules";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import {
  buildCalendarFile,
  importFile,
  listStarts,
  listSummaries,
} from "./support/calendars.js";

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

function createRoutine(rrule, start, end = start) {
  return alex.post("/events", { title: "Routine", start, end, rrule });
}

test("Sundays at 19:00 in Rome stay at 19:00 when the clocks go forward", async () => {
  await createRoutine("FREQ=WEEKLY;BYDAY=SU", "2027-03-21T18:00:00Z");

  expect(await listStarts(sam)).toEqual([
    "2027-03-21T18:00:00.000Z",
    "2027-03-28T17:00:00.000Z",
  ]);
});

test("a routine keeps its zone when its author travels", async () => {
  await createRoutine("FREQ=WEEKLY", "2027-03-28T19:00");
  await alex.patch("/me", { tz: "America/New_York" });

  expect(await listStarts(alex)).toEqual(["2027-03-28T17:00:00.000Z"]);
});

test("a 02:30 routine keeps its day and length when the clocks skip that time", async () => {
  await createRoutine("FREQ=DAILY", "2027-03-27T02:30", "2027-03-27T03:00");

  expect(await listSummaries(alex, "2027-03-27", "2027-03-29")).toEqual([
    "03-27T01:30 03-27T02:00 Routine",
    "03-28T01:30 03-28T02:00 Routine",
    "03-29T00:30 03-29T01:00 Routine",
  ]);
});

test("a routine that begins at a skipped time keeps the time that was picked", async () => {
  await createRoutine("FREQ=DAILY", "2027-03-28T02:30");

  expect(await listStarts(alex, "2027-03-29", "2027-03-29")).toEqual([
    "2027-03-29T00:30:00.000Z",
  ]);
});

test("a 02:30 routine happens once when the clocks repeat that time", async () => {
  await createRoutine("FREQ=DAILY", "2027-03-01T02:30");

  expect(await listStarts(alex, "2027-10-31", "2027-10-31")).toEqual([
    "2027-10-31T00:30:00.000Z",
  ]);
});

test("a night shift ends at 06:00 on the short night", async () => {
  await createRoutine("FREQ=WEEKLY", "2027-03-20T22:00", "2027-03-21T06:00");

  expect(await listSummaries(alex, "2027-03-28", "2027-03-28")).toEqual([
    "03-27T21:00 03-28T04:00 Routine",
  ]);
});

test.each([
  ["MONTHLY", "2027-01-31", ["2027-02-28", "2027-03-31", "2027-04-30"]],
  ["MONTHLY", "2027-01-30", ["2027-02-28", "2027-03-30", "2027-04-30"]],
  ["YEARLY", "2024-02-29", ["2027-02-28"]],
])(
  "%s from %s, as the app writes it, skips no short month",
  async (frequency, start, expected) => {
    await createRoutine(
      buildRoutineRule({ frequency, interval: 1 }, start),
      start,
    );

    expect(await listStarts(alex, "2027-02-01", "2027-04-30")).toEqual(
      expected,
    );
  },
);

test.each([
  ["FREQ=DAILY;COUNT=3", [10, 11, 12]],
  ["FREQ=DAILY;UNTIL=20270312", [10, 11, 12]],
  ["FREQ=DAILY;UNTIL=20270312T180000Z", [10, 11, 12]],
  ["FREQ=DAILY;UNTIL=20270312T175959Z", [10, 11]],
  ["FREQ=WEEKLY;BYDAY=MO,FR;COUNT=3", [12, 15, 19]],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE", [10, 22, 24]],
  ["FREQ=MONTHLY;BYDAY=-1FR;UNTIL=99991231T235959Z", [26]],
  [" rrule:freq=weekly; interval=2; ", [10, 24]],
])(
  "%s from Wednesday 10 March falls on the days %j",
  async (rrule, expectedDays) => {
    await createRoutine(rrule, "2027-03-10T19:00");

    const days = (await listStarts(alex)).map((start) =>
      new Date(start).getUTCDate(),
    );

    expect(days).toEqual(expectedDays);
  },
);

test("a daily routine begun a century ago fills this month", async () => {
  await createRoutine("FREQ=DAILY", "1927-03-10T07:00");

  expect(await listStarts(alex)).toHaveLength(31);
});

test.each([
  ["FREQ=HOURLY", "once a day at most"],
  ["FREQ=SECONDLY;COUNT=5", "once a day at most"],
  ["FREQ=DAILY;BYHOUR=9,19", "once a day at most"],
  ["FREQ=DAILY;UNTIL=20270309", "never happen"],
  ["FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30", "never happen"],
  ["FREQ=DAILY;UNTIL=20270431", "doesn’t exist"],
  ["FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", "can’t follow"],
  ["FREQ=DAILY;INTERVAL=0", "can’t follow"],
  ["FREQ=DAILY;COUNT=999999999", "can’t follow"],
  ["FREQ=MONTHLY;BYMONTHDAY=40", "can’t follow"],
  ["every Tuesday", "can’t follow"],
])("the rule %s is refused", async (rrule, message) => {
  const start = "2027-03-10T19:00";
  const response = await alex.request("POST", "/events", {
    title: "Routine",
    start,
    end: start,
    rrule,
  });

  expect(response).toMatchObject({
    status: 400,
    body: { field: "rrule", message: expect.stringContaining(message) },
  });
});

test("skipping one occurrence leaves the others", async () => {
  const { id } = await createRoutine("FREQ=WEEKLY", "2027-03-14");

  await sam.put(`/events/${id}/skips/2027-03-21`);

  expect(await listStarts(alex)).toEqual(["2027-03-14", "2027-03-28"]);
});

test("a skip can be undone", async () => {
  const { id } = await createRoutine("FREQ=WEEKLY", "2027-03-28");
  await alex.put(`/events/${id}/skips/2027-03-28`);

  await alex.delete(`/events/${id}/skips/2027-03-28`);

  expect(await listStarts(alex)).toEqual(["2027-03-28"]);
});

test("a routine that becomes a single event shows even on a skipped day", async () => {
  const { id } = await createRoutine("FREQ=WEEKLY", "2027-03-14");
  await alex.put(`/events/${id}/skips/2027-03-14`);

  await alex.patch(`/events/${id}`, { rrule: null });

  expect(await listStarts(alex)).toEqual(["2027-03-14"]);
});

test("a read that passes the occurrence limit says so", async () => {
  const routines = Array.from({ length: 40 }, (_, index) => [
    `UID:${index}`,
    "DTSTART:20270101",
    "RRULE:FREQ=DAILY",
  ]);
  await importFile(alex, buildCalendarFile(...routines));

  const { truncated, occurrences } = await alex.get(
    "/events?from=2027-01-01&to=2027-12-31",
  );

  expect(truncated).toBe(true);
  expect(occurrences.length).toBeLessThan(11_000);
});
