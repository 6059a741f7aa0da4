import { randomUUID } from "node:crypto";
import { buildWriteHeaders, createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import { exportEvents } from "#api/events/exportRecords";
import { loadViewerByToken } from "#utils/viewer";
import { listOccurrences, listStarts } from "./support/calendars.js";

const DINNER = {
  title: "Dinner",
  start: "2027-03-12T19:00",
  end: "2027-03-12T21:00",
};

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server, {
    sam: { tz: "America/Los_Angeles" },
  }));
});

test("an event belongs to both partners unless it names an owner", async () => {
  const { id } = await alex.post("/events", DINNER);

  expect(await listOccurrences(sam)).toEqual([
    {
      eventId: id,
      title: "Dinner",
      ownerId: null,
      allDay: false,
      date: "2027-03-12",
      start: "2027-03-12T18:00:00.000Z",
      end: "2027-03-12T20:00:00.000Z",
    },
  ]);
});

test("occurrences are in order, with all-day ones first in their day", async () => {
  await alex.post("/events", DINNER);
  await alex.post("/events", {
    title: "Swim",
    start: "2027-03-12T00:00",
    end: "2027-03-12T01:00",
  });
  await alex.post("/events", {
    title: "Holiday",
    start: "2027-03-12",
    end: "2027-03-12",
  });

  const titles = (await listOccurrences(alex)).map(({ title }) => title);

  expect(titles).toEqual(["Holiday", "Swim", "Dinner"]);
});

test("a range is read in the viewer’s own zone", async () => {
  await alex.post("/events", {
    title: "Train",
    start: "2027-03-13T06:00",
    end: "2027-03-13T07:00",
  });

  expect(await listStarts(alex, "2027-03-12", "2027-03-12")).toEqual([]);
  expect(await listStarts(sam, "2027-03-12", "2027-03-12")).toEqual([
    "2027-03-13T05:00:00.000Z",
  ]);
});

test("an all-day event has the same date in every zone", async () => {
  await alex.post("/events", {
    title: "Anniversary",
    start: "2027-03-12",
    end: "2027-03-12",
  });

  expect(await listStarts(sam, "2027-03-12", "2027-03-12")).toEqual([
    "2027-03-12",
  ]);
  expect(await listStarts(sam, "2027-03-11", "2027-03-11")).toEqual([]);
});

test("an event that began before the range is listed", async () => {
  await alex.post("/events", {
    title: "Sabbatical",
    start: "2026-11-01",
    end: "2027-06-30",
  });

  expect(await listStarts(alex)).toEqual(["2026-11-01"]);
});

test("an event that ends at midnight stays out of the next day", async () => {
  await alex.post("/events", { ...DINNER, end: "2027-03-13T00:00" });

  expect(await listStarts(alex, "2027-03-13", "2027-03-13")).toEqual([]);
});

test("an instant in the repeated hour of a clock change is kept", async () => {
  await alex.post("/events", {
    title: "Taxi",
    start: "2027-10-31T01:30:00Z",
    end: "2027-10-31T01:45:00Z",
  });

  expect(await listStarts(alex, "2027-10-31", "2027-10-31")).toEqual([
    "2027-10-31T01:30:00.000Z",
  ]);
});

test.each([
  [{ end: "2027-03-12T18:00" }, "end", "The end can’t be before the start."],
  [{ start: "2027-02-30T19:00" }, "start", "That date or time doesn’t exist."],
  [
    { end: "2027-03-13" },
    "end",
    "The start and the end must be written in the same format.",
  ],
  [{ end: undefined }, "end", "Give both a start and an end."],
  [{ title: " " }, "title", "Give it a name."],
  [{ tz: "Mars/Olympus" }, "tz", "We don’t know that time zone."],
  [
    { ownerId: "6f1c2a9e-0b47-4d38-9c55-7e2d8a1b3f60" },
    "ownerId",
    "Choose one of the two of you.",
  ],
])("%o is refused beside its field", async (fields, field, message) => {
  const response = await alex.request("POST", "/events", {
    ...DINNER,
    ...fields,
  });

  expect(response).toMatchObject({ status: 400, body: { field, message } });
});

test.each([
  "",
  "from=2027-03-02&to=2027-03-01",
  "from=2027-02-30&to=2027-03-31",
  "from=1900-01-01&to=2999-12-31",
])("the range “%s” is refused", async (query) => {
  expect((await alex.request("GET", `/events?${query}`)).status).toBe(400);
});

test("a repeated create makes one event", async () => {
  const event = { ...DINNER, id: randomUUID() };
  await alex.post("/events", event);
  await alex.post("/events", event);

  expect(await listOccurrences(alex)).toHaveLength(1);
});

test("a rename and a move made offline both survive", async () => {
  const { id } = await alex.post("/events", DINNER);
  const move = { start: "2027-03-13T19:00", end: "2027-03-13T21:00" };

  await sam.patch(
    `/events/${id}`,
    { title: "Supper" },
    buildWriteHeaders("2027-03-10T10:00:00Z"),
  );
  await alex.patch(
    `/events/${id}`,
    move,
    buildWriteHeaders("2027-03-10T09:00:00Z"),
  );

  expect(await listOccurrences(alex)).toMatchObject([
    { title: "Supper", date: "2027-03-13" },
  ]);
});

test("the later of two offline moves wins", async () => {
  const { id } = await alex.post("/events", DINNER);

  await sam.patch(
    `/events/${id}`,
    { start: "2027-03-20", end: "2027-03-20" },
    buildWriteHeaders("2027-03-10T10:00:00Z"),
  );
  await alex.patch(
    `/events/${id}`,
    { start: "2027-05-01", end: "2027-05-01" },
    buildWriteHeaders("2027-03-10T09:00:00Z"),
  );

  expect(await listStarts(alex)).toEqual(["2027-03-20"]);
});

test("an edit does not bring a deleted event back", async () => {
  const { id } = await alex.post("/events", DINNER);
  await sam.delete(`/events/${id}`);

  const response = await alex.request("PATCH", `/events/${id}`, {
    title: "Supper",
  });

  expect(response.status).toBe(404);
  expect(await listOccurrences(alex)).toEqual([]);
});

test("an export of one’s own content leaves out the partner’s words", async () => {
  const { id } = await sam.post("/events", DINNER);
  await alex.patch(`/events/${id}`, { note: "Window table" });
  await sam.post("/events", { ...DINNER, title: "Dentist" });
  const viewer = await loadViewerByToken(server.services, alex.token);

  expect(await exportEvents(server.db, viewer, { ownOnly: true })).toEqual({
    events: [{ id, note: "Window table" }],
  });
});
