import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import {
  buildCalendarFile,
  importFile,
  listSummaries,
  readCalendarFixture,
} from "./support/calendars.js";

const EXPECTED_SUMMARIES = {
  google: [
    "03-02T18:00 03-02T19:30 Choir",
    "03-12T11:30 03-12T12:30 Lunch with Zoë, then a very slow coffee at the café beside the old market",
    "03-17T19:00 03-17T20:30 Choir (moved)",
    "03-20 03-21 Book fair",
    "03-23T18:00 03-23T19:30 Choir",
    "03-25T08:00 03-25T09:00 Busy",
    "03-30T17:00 03-30T18:30 Choir",
  ],
  apple: [
    "03-07T15:00 03-07T16:00 Call home",
    "03-14T14:00 03-14T15:00 Call home",
    "03-18T22:15 03-19T06:45 Flight to Rome ✈️",
    "03-21T14:00 03-21T15:00 Call home",
    "03-24 03-24 Nonna’s Birthday",
  ],
  outlook: [
    "03-08T15:00 03-08T15:30 Chicago call",
    "03-11 03-11 Office closed",
    "03-15T14:00 03-15T14:30 Chicago call",
    "03-30T15:00 03-30T15:30 Chicago call",
    "03-31T15:00 03-31T16:00 Month-end review",
  ],
};
const PROGRAMS = Object.keys(EXPECTED_SUMMARIES);

const server = setUpSuiteServer();
let alex;

beforeEach(async () => {
  ({ alex } = await createCouple(server));
});

test.each(PROGRAMS)(
  "a file saved by %s comes in at the right times",
  async (program) => {
    await importFile(alex, readCalendarFixture(program));

    expect(await listSummaries(alex, "2027-03-01", "2027-04-15")).toEqual(
      EXPECTED_SUMMARIES[program],
    );
  },
);

test.each(PROGRAMS)(
  "a calendar from %s survives export and import",
  async (program) => {
    const { alex: otherUser } = await createCouple(server, {
      alex: { tz: "Asia/Tokyo" },
    });
    await importFile(alex, readCalendarFixture(program));

    await importFile(otherUser, await alex.get("/events/export"));

    expect(await listSummaries(otherUser, "2027-03-01", "2027-04-15")).toEqual(
      EXPECTED_SUMMARIES[program],
    );
  },
);

test.each([
  ["Unix line ends", (file) => file.replaceAll("\r", "")],
  ["doubled carriage returns", (file) => file.replaceAll("\r", "\r\r")],
  ["a byte order mark", (file) => `\uFEFF${file}`],
  ["trailing spaces", (file) => file.replace(/\r\n(?! )/g, "  \r\n")],
  [
    "lower-case property names",
    (file) => file.replace(/^[A-Z-]+(?=[:;])/gm, (name) => name.toLowerCase()),
  ],
  [
    "a fold inside a UTF-8 sequence",
    (file) =>
      Buffer.from(
        Buffer.from(file).toString("latin1").replace("\xC3", "\xC3\r\n "),
        "latin1",
      ),
  ],
])("a file with %s reads like a clean one", async (_name, changeFile) => {
  await importFile(alex, changeFile(readCalendarFixture("google")));

  expect(await listSummaries(alex)).toEqual(EXPECTED_SUMMARIES.google);
});

test.each([
  [["DTSTART:20270312T090000"], ["03-12T08:00 03-12T08:00"]],
  [
    ["DTSTART;TZID=Pacific Standard Time:20270312T090000"],
    ["03-12T17:00 03-12T17:00"],
  ],
  [
    ['DTSTART;TZID="(UTC+09:00) Osaka, Sapporo, Tokyo":20270312T090000'],
    ["03-12T00:00 03-12T00:00"],
  ],
  [
    ['DTSTART;TZID="(UTC-05:00) Eastern Time (US & Canada)":20270315T090000'],
    ["03-15T13:00 03-15T13:00"],
  ],
  [
    ['DTSTART;TZID="(UTC-04:00) Atlantic Time (Canada)":20270315T090000'],
    ["03-15T12:00 03-15T12:00"],
  ],
  [
    ['DTSTART;TZID="(UTC-07:00) Arizona":20270315T090000'],
    ["03-15T16:00 03-15T16:00"],
  ],
  [
    [
      'DTSTART;TZID="(UTC+05:30) Chennai, Kolkata, Mumbai, New Delhi":20270315T090000',
    ],
    ["03-15T03:30 03-15T03:30"],
  ],
  [
    ["DTSTART;TZID=/mozilla.org/20050126_1/Pacific/Auckland:20270312T090000"],
    ["03-11T20:00 03-11T20:00"],
  ],
  [
    ["DTSTART;TZID=/mozilla.org/20050126_1/America/New_York:20270312T090000"],
    ["03-12T14:00 03-12T14:00"],
  ],
  [
    ["DTSTART:20270312T090000Z", "DURATION:PT1H30M"],
    ["03-12T09:00 03-12T10:30"],
  ],
  [["DTSTART;VALUE=DATE:20270312", "DURATION:P1W"], ["03-12 03-18"]],
  [["DTSTART:20270312", "DTEND:20270312"], ["03-12 03-12"]],
  [
    [
      "DTSTART:20270312T090000",
      "DTEND:20270312T100000",
      "RDATE:20270312T090000,20270329T090000",
    ],
    ["03-12T08:00 03-12T09:00", "03-29T07:00 03-29T08:00"],
  ],
  [
    ["DTSTART;VALUE=DATE:20270310", "RRULE:FREQ=WEEKLY;BYDAY=FR;COUNT=2"],
    ["03-10 03-10", "03-12 03-12"],
  ],
  [
    [
      "DTSTART;VALUE=DATE:20270322",
      "RRULE:FREQ=WEEKLY",
      "EXDATE:20270328T220000Z",
    ],
    ["03-22 03-22"],
  ],
  [
    ["DTSTART:20270329T090000Z", "RRULE:FREQ=WEEKLY;BYHOUR=9;BYMINUTE=0;"],
    ["03-29T09:00 03-29T09:00"],
  ],
  [
    ["DTSTART;VALUE=DATE:20270312", "RRULE:", "RDATE:", "EXDATE;VALUE=DATE:"],
    ["03-12 03-12"],
  ],
  [
    ["DTSTART;VALUE=DATE:20270322", "RRULE:FREQ=WEEKLY", "RRULE:FREQ=WEEKLY"],
    ["03-22 03-22", "03-29 03-29"],
  ],
  [["DTSTART;VALUE=DATE:20240229", "RRULE:FREQ=YEARLY"], []],
])("%j comes in as %j", async (lines, expectedTimes) => {
  const { leftOut } = await importFile(alex, buildCalendarFile(lines));

  expect(leftOut).toEqual([]);
  expect(await listSummaries(alex)).toEqual(
    expectedTimes.map((times) => `${times} Busy`),
  );
});

test.each([
  [
    ["DTSTART:20270230T090000Z"],
    "Its date or time is missing or doesn’t exist.",
  ],
  [[], "Its date or time is missing or doesn’t exist."],
  [
    ["DTSTART:20270312T090000Z", "DTEND:20270312T080000Z"],
    "The end can’t be before the start.",
  ],
  [["DTSTART;TZID=BST:20270312T090000"], "We don’t know its time zone, “BST”."],
  [
    ["DTSTART:20270312T090000Z", "RRULE:FREQ=MINUTELY"],
    "A routine can repeat once a day at most.",
  ],
  [
    ["DTSTART:20270312", "RRULE:RSCALE=HEBREW;FREQ=YEARLY"],
    "We can’t follow the way this repeats.",
  ],
  [["DTSTART:20270312T090000Z", "STATUS:CANCELLED"], "It was cancelled."],
  [
    ["DTSTART:20270312T090000Z", "a line with no colon"],
    "This part of the file is damaged.",
  ],
])("%j is named as left out, and the rest comes in", async (lines, reason) => {
  const file = buildCalendarFile(
    ["UID:1", "SUMMARY:Odd one", ...lines],
    ["UID:2", "DTSTART:20270313"],
  );

  expect(await importFile(alex, file)).toMatchObject({
    addedCount: 1,
    leftOut: [{ title: "Odd one", reason }],
  });
});

test("a file that is cut short names the event that it lost", async () => {
  const file = readCalendarFixture("google");

  expect(
    await importFile(alex, file.slice(0, file.indexOf("TRANSP:TRANSPARENT"))),
  ).toMatchObject({
    addedCount: 3,
    leftOut: [{ title: "Book fair", date: "2027-03-20" }],
  });
});

test("different events that share a UID all come in", async () => {
  const file = buildCalendarFile(
    ["UID:1", "DTSTART:20270312"],
    ["UID:1", "DTSTART:20270313"],
  );

  expect(await importFile(alex, file)).toMatchObject({
    addedCount: 2,
    leftOutCount: 0,
  });
});
