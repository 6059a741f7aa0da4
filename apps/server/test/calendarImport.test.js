import { MAX_CALENDAR_FILE_BYTES } from "@twomorrow/rules";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import fc from "fast-check";
import ICAL from "ical.js";
import { beforeEach, describe, expect, test } from "vitest";
import {
  buildCalendarFile,
  CALENDAR_HEADERS,
  importFile,
  listOccurrences,
  listStarts,
  readCalendarFixture,
} from "./support/calendars.js";

const GOOGLE_FILE = readCalendarFixture("google");
const ROUTINE = ["UID:1", "DTSTART;VALUE=DATE:20270322", "RRULE:FREQ=WEEKLY"];
const MOVED_OCCURRENCE = [
  "UID:1",
  "RECURRENCE-ID;VALUE=DATE:20270329",
  "DTSTART;VALUE=DATE:20270330",
];
const DINNER = {
  title: "Dinner",
  start: "2027-03-21T19:00",
  end: "2027-03-21T21:00",
};

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

async function parseExportedEvent(user) {
  const calendar = new ICAL.Component(
    ICAL.parse(await user.get("/events/export")),
  );
  return new ICAL.Event(calendar.getFirstSubcomponent("vevent"));
}

test("imported events are the importer’s own and titled Busy by default", async () => {
  await alex.post("/events/import", GOOGLE_FILE, CALENDAR_HEADERS);

  expect(await listOccurrences(sam)).toMatchObject(
    Array(7).fill({ title: "Busy", ownerId: alex.id }),
  );
});

test("importing again without titles hides the ones that were shared", async () => {
  await importFile(alex, GOOGLE_FILE);

  await importFile(alex, GOOGLE_FILE, { shareTitles: false });

  expect(await listOccurrences(sam)).toMatchObject(
    Array(7).fill({ title: "Busy" }),
  );
});

test("importing twice adds nothing", async () => {
  await importFile(alex, GOOGLE_FILE);
  const laterExport = GOOGLE_FILE.replaceAll(
    "DTSTAMP:20270301",
    "DTSTAMP:20270309",
  );

  expect(await importFile(alex, laterExport)).toMatchObject({
    addedCount: 0,
    updatedCount: 0,
    unchangedCount: 5,
  });
});

test("two imports at once add each event once", async () => {
  await Promise.all([
    importFile(alex, GOOGLE_FILE),
    importFile(alex, GOOGLE_FILE),
  ]);

  expect(await listOccurrences(alex)).toHaveLength(7);
});

test("an event with no UID is recognised on a second import", async () => {
  const file = buildCalendarFile(["DTSTART:20270312"]);
  await importFile(alex, file);

  expect(await importFile(alex, file)).toMatchObject({
    addedCount: 0,
    unchangedCount: 1,
  });
});

test("a newer file moves an occurrence", async () => {
  await importFile(alex, buildCalendarFile(ROUTINE));

  await importFile(alex, buildCalendarFile(ROUTINE, MOVED_OCCURRENCE));

  expect(await listStarts(alex)).toEqual(["2027-03-22", "2027-03-30"]);
});

test("a newer file moves an occurrence back", async () => {
  await importFile(alex, buildCalendarFile(ROUTINE, MOVED_OCCURRENCE));

  await importFile(alex, buildCalendarFile(ROUTINE));

  expect(await listStarts(alex)).toEqual(["2027-03-22", "2027-03-29"]);
});

test("a newer file removes an event that it marks as cancelled", async () => {
  await importFile(alex, buildCalendarFile(ROUTINE));

  await importFile(alex, buildCalendarFile([...ROUTINE, "STATUS:CANCELLED"]));

  expect(await listStarts(alex)).toEqual([]);
});

test("a newer file keeps a title that was typed in the app", async () => {
  await importFile(alex, buildCalendarFile(["UID:1", "DTSTART:20270312"]));
  const [{ eventId }] = await listOccurrences(alex);
  await alex.patch(`/events/${eventId}`, { title: "Dentist" });

  await importFile(alex, buildCalendarFile(["UID:1", "DTSTART:20270313"]));

  expect(await listOccurrences(alex)).toMatchObject([
    { title: "Dentist", date: "2027-03-13" },
  ]);
});

describe("when a newer file renames a routine", () => {
  const RENAMED_FILE = buildCalendarFile([...ROUTINE, "SUMMARY:Choir"]);
  let eventPath;

  beforeEach(async () => {
    await importFile(alex, buildCalendarFile(ROUTINE));
    const [{ eventId }] = await listOccurrences(alex);
    eventPath = `/events/${eventId}`;
  });

  test("a day that was skipped in the app stays skipped", async () => {
    await alex.put(`${eventPath}/skips/2027-03-29`);

    await importFile(alex, RENAMED_FILE);

    expect(await listStarts(alex)).toEqual(["2027-03-22"]);
  });

  test("free time that was marked in the app stays free", async () => {
    await alex.patch(eventPath, { busy: false });

    await importFile(alex, RENAMED_FILE);

    const { events } = await alex.get("/events?from=2027-03-22&to=2027-03-22");
    expect(events).toMatchObject([{ title: "Choir", busy: false }]);
  });
});

test("removing imported events leaves the partner’s and those made in the app", async () => {
  const file = buildCalendarFile(["UID:1", "DTSTART:20270312"]);
  await importFile(alex, file);
  await importFile(sam, file);
  await alex.post("/events", DINNER);

  await alex.delete("/events/import");

  expect(await listOccurrences(alex)).toMatchObject([
    { ownerId: sam.id },
    { title: "Dinner" },
  ]);
});

test("a file of several batches comes in whole", async () => {
  const events = Array.from({ length: 1200 }, (_, index) => [
    `UID:${index}`,
    "DTSTART:20270312T090000Z",
  ]);

  await importFile(alex, buildCalendarFile(...events));

  expect(await listOccurrences(alex)).toHaveLength(1200);
});

test.each([
  ["an empty file", "", 400, "isn’t a calendar file"],
  [
    "a spreadsheet",
    "Subject,Start Date\nDentist,12/03/2027",
    400,
    "isn’t a calendar file",
  ],
  ["a ZIP file", "PK\x03\x04", 400, "Unzip it"],
  [
    "a file over 10 MB",
    GOOGLE_FILE.padEnd(MAX_CALENDAR_FILE_BYTES + 1),
    413,
    "over 10 MB",
  ],
])("%s is refused with the reason", async (_name, file, status, message) => {
  const response = await alex.request(
    "POST",
    "/events/import",
    file,
    CALENDAR_HEADERS,
  );

  expect(response).toMatchObject({
    status,
    body: { message: expect.stringContaining(message) },
  });
});

test("a file damaged at any position still imports, lists and exports", async () => {
  const file = ["google", "apple", "outlook"].map(readCalendarFixture).join("");
  const edits = fc.record({
    index: fc.noBias(
      fc.integer({ min: "BEGIN:VCALENDAR".length, max: file.length }),
    ),
    length: fc.constantFrom(0, 1, 1, 8, 200),
    text: fc.constantFrom("", "9", "0", ";", ":", ",", '"', "\0", "\r\n"),
  });
  const applyEdit = (source, { index, length, text }) =>
    source.slice(0, index) + text + source.slice(index + length);

  await fc.assert(
    fc.asyncProperty(
      fc.array(edits, { minLength: 15, maxLength: 30 }),
      async (editList) => {
        await alex.delete("/events/import");

        const { addedCount } = await importFile(
          alex,
          editList.reduce(applyEdit, file),
        );

        await expect(listOccurrences(alex)).resolves.toBeInstanceOf(Array);
        expect(
          (await alex.get("/events/export")).match(/^BEGIN:VEVENT/gm) ?? [],
        ).toHaveLength(addedCount);
      },
    ),
    { numRuns: 40 },
  );
});

test("importing the couple’s own export adds nothing", async () => {
  await alex.post("/events", DINNER);

  expect(await importFile(sam, await alex.get("/events/export"))).toMatchObject(
    { addedCount: 0, unchangedCount: 1 },
  );
});

test("another program expands an exported routine to the same instants", async () => {
  const { id } = await alex.post("/events", {
    ...DINNER,
    rrule: "FREQ=WEEKLY;UNTIL=20270411",
  });
  await alex.put(`/events/${id}/skips/2027-04-04`);

  const iterator = (await parseExportedEvent(alex)).iterator();
  const starts = Array.from({ length: 4 }, () =>
    iterator.next()?.toJSDate().toISOString(),
  );

  expect(starts).toEqual([
    "2027-03-21T18:00:00.000Z",
    "2027-03-28T17:00:00.000Z",
    "2027-04-11T17:00:00.000Z",
    undefined,
  ]);
});

test("a title stays text in the export", async () => {
  const title = "Fish, chips; C:\\new\nEND:VEVENT\nBEGIN:VEVENT 🐟";
  await alex.post("/events", { ...DINNER, title });

  expect((await parseExportedEvent(alex)).summary).toBe(title);
});
