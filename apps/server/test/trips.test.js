import { addDays, MINUTE_MS } from "@twomorrow/rules";
import {
  buildWriteHeaders,
  createCouple,
  TEST_START_TIME,
} from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { FLORENCE, ROME } from "@twomorrow/test/trips";
import sql from "sql-template-tag";
import { beforeEach, expect, test } from "vitest";

const TRIP = {
  title: "Our slow week north",
  start: "2027-05-03",
  end: "2027-05-09",
  stops: [ROME, FLORENCE],
};

const server = setUpSuiteServer();
let alex, sam, trip, tripPath;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  trip = await alex.post("/trips", TRIP);
  tripPath = `/trips/${trip.id}`;
});

function patchOffline(user, changes, minutesAgo) {
  const writtenAt = Date.parse(TEST_START_TIME) - minutesAgo * MINUTE_MS;
  return user.patch(tripPath, changes, buildWriteHeaders(writtenAt));
}

test("the partner reads a trip as it was written", async () => {
  expect(await sam.get("/trips")).toEqual({
    trips: [{ id: trip.id, ...TRIP }],
    nextCursor: null,
  });
});

test("a free-text stop has null coordinates", async () => {
  const { stops } = await sam.patch(tripPath, {
    stops: [{ placeName: " Nonna’s farm " }],
  });

  expect(stops).toEqual([{ placeName: "Nonna’s farm", lat: null, lng: null }]);
});

test("the title, names and coordinates are sealed at rest", async () => {
  const row = await server.db.queryRow(
    sql`SELECT * FROM trips WHERE id = ${trip.id}`,
  );

  expect(JSON.stringify(row)).not.toMatch(/slow week|Florence|43\.779/);
});

test("the first trip earns its sticker", async () => {
  const rows = await server.db.query(sql`
    SELECT code FROM stickers JOIN trips USING (couple_id) WHERE trips.id = ${trip.id}`);

  expect(rows).toEqual([{ code: "first_trip" }]);
});

test("a change is announced to the partner without its content", async () => {
  const socket = await openSocket(server, sam);

  await alex.patch(tripPath, { title: "South instead" });

  expect(await socket.waitForEvent("changed")).toEqual({
    type: "changed",
    id: trip.id,
    resources: ["trips"],
  });
  socket.close();
});

test.each([
  ["an end before the start", { end: "2027-05-02" }, "end", /before the first/],
  ["an impossible date", { start: "2027-02-30" }, "start", /doesn’t exist/],
  ["a blank title", { title: "  " }, "title", /Give your trip a title/],
  ["51 stops", { stops: Array(51).fill(ROME) }, "stops", /up to 50 stops/],
  ["a null stop", { stops: [null] }, "stops[0]", /null/],
  [
    "an unnamed stop",
    { stops: [{ ...ROME, placeName: "" }] },
    "stops[0].placeName",
    /a name/,
  ],
  ["a latitude of 91", { stops: [{ ...ROME, lat: 91 }] }, "stops[0].lat", /90/],
  [
    "a latitude alone",
    { stops: [{ ...ROME, lng: null }] },
    "stops[0].lat",
    /together/,
  ],
])("%s is refused with its cause", async (_name, overrides, field, message) => {
  const response = await alex.request("POST", "/trips", {
    ...TRIP,
    ...overrides,
  });

  expect(response).toMatchObject({
    status: 400,
    body: { field, message: expect.stringMatching(message) },
  });
});

test("one date cannot change without the other", async () => {
  const response = await alex.request("PATCH", tripPath, {
    start: "2027-06-01",
  });

  expect(response.status).toBe(400);
});

test("a repeated create adds nothing", async () => {
  await alex.post("/trips", { ...TRIP, id: trip.id });

  expect((await alex.get("/trips")).trips).toHaveLength(1);
});

test("offline edits of different fields both survive", async () => {
  await patchOffline(alex, { title: "Renamed" }, 1);
  await patchOffline(sam, { stops: [FLORENCE, ROME] }, 5);

  expect(await alex.get(tripPath)).toMatchObject({
    title: "Renamed",
    stops: [FLORENCE, ROME],
  });
});

test("the later pair of dates wins as a whole", async () => {
  const laterDates = { start: "2027-05-08", end: "2027-05-09" };
  await patchOffline(alex, laterDates, 1);
  await patchOffline(sam, { start: "2027-05-03", end: "2027-05-04" }, 5);

  expect(await sam.get(tripPath)).toMatchObject(laterDates);
});

test("an edit that races a delete leaves the trip deleted", async () => {
  await Promise.all([
    sam.delete(tripPath),
    alex.request("PATCH", tripPath, { title: "Renamed" }),
  ]);

  expect((await alex.get("/trips")).trips).toEqual([]);
});

test("deleting a trip keeps its memories", async () => {
  const memory = await sam.post("/memories", {
    title: "Gelato",
    date: "2027-03-01",
    tripId: trip.id,
  });

  await alex.delete(tripPath);

  expect(await sam.get(`/memories/${memory.id}`)).toMatchObject({
    title: "Gelato",
    tripId: null,
  });
});

test.each([["GET"], ["PATCH", { title: "Ours now" }], ["DELETE"]])(
  "%s by another couple is a 404",
  async (method, body) => {
    const { alex: otherUser } = await createCouple(server);

    expect((await otherUser.request(method, tripPath, body)).status).toBe(404);
  },
);

test("another couple cannot read a trip by creating one with its id", async () => {
  const { alex: otherUser } = await createCouple(server);

  const response = await otherUser.request("POST", "/trips", {
    ...TRIP,
    id: trip.id,
  });

  expect(response.status).toBe(404);
});

test("pages list each trip once, latest start first", async () => {
  const createdTrips = [trip];
  for (let index = 0; index < 24; index += 1) {
    const start = addDays("2027-01-01", index % 3);
    createdTrips.push(await alex.post("/trips", { ...TRIP, start }));
  }
  const getSortKey = ({ start, id }) => start + id;

  const firstPage = await sam.get("/trips");
  const secondPage = await sam.get(`/trips?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.trips, ...secondPage.trips].map(getSortKey)).toEqual(
    createdTrips.map(getSortKey).sort().reverse(),
  );
  expect(secondPage.nextCursor).toBeNull();
});
