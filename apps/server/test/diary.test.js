import { randomUUID } from "node:crypto";
import { addDays } from "@twomorrow/rules";
import {
  addExpense,
  createMemory,
  listMemoryTitles,
} from "@twomorrow/test/memories";
import { buildWriteHeaders, createCouple } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { createTrip } from "@twomorrow/test/trips";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

/** Creates three memories a day, oldest first, titled by `getTitle(index)`. */
async function createMemories(count, getTitle) {
  for (let index = 0; index < count; index += 1) {
    const date = addDays("2026-01-01", Math.floor(index / 3));
    await createMemory(alex, { title: getTitle(index), date });
  }
}

async function listAllTitles(params = {}) {
  const titles = [];
  let cursor = "";
  while (cursor !== null) {
    const page = await sam.get(
      `/memories?${new URLSearchParams({ ...params, cursor })}`,
    );
    titles.push(...page.memories.map(({ title }) => title));
    cursor = page.nextCursor;
  }
  return titles;
}

describe("creating a memory", () => {
  test("shows every field to the partner", async () => {
    const fields = {
      text: "Cold water.",
      placeName: "Bracciano",
      lat: 42.1,
      lng: 12.17,
    };
    const { id } = await createMemory(alex, fields);

    expect(await sam.get(`/memories/${id}`)).toMatchObject(fields);
  });

  test("notifies the partner with its id only", async () => {
    const socket = await openSocket(server, sam);
    const { id } = await createMemory(alex);

    expect(await socket.waitForEvent("changed")).toEqual({
      type: "changed",
      id,
      resources: ["memories", "film"],
    });
  });

  test("on 15 January at 21:30 in New York files it under 15 January", async () => {
    const profile = { tz: "America/New_York" };
    server.clock.setTime("2027-01-15T21:30:00-05:00");
    const couple = await createCouple(server, { alex: profile, sam: profile });
    await createMemory(couple.alex, { date: "2027-01-15" });

    const { memories } = await couple.sam.get("/memories");
    expect(memories[0].date).toBe("2027-01-15");
  });

  test("a second time with the same id changes nothing", async () => {
    const id = randomUUID();
    await createMemory(alex, { id, title: "First" });
    await createMemory(alex, { id, title: "Second" });

    expect(await listMemoryTitles(sam)).toEqual(["First"]);
  });

  test.each([
    ["title", { title: "   " }],
    ["date", { date: "2027-02-30" }],
    ["text", { text: "a".repeat(10_001) }],
    ["lat", { placeName: "Rome", lat: 41.9 }],
  ])("refuses an invalid %s", async (field, fields) => {
    const body = { title: "Lake", date: "2027-03-06", ...fields };

    expect(await alex.request("POST", "/memories", body)).toMatchObject({
      status: 400,
      body: { field },
    });
  });

  test("for the tenth time earns the sticker", async () => {
    await createMemories(10, String);

    const { stickers } = await sam.get("/stickers");
    expect(stickers).toContainEqual(
      expect.objectContaining({ code: "memories_10", earnedOn: "2027-03-10" }),
    );
  });
});

describe("editing a memory", () => {
  test("keeps offline edits of different fields", async () => {
    const path = `/memories/${(await createMemory(alex)).id}`;
    await alex.patch(path, { title: "Renamed" });
    const memory = await sam.patch(
      path,
      { date: "2027-03-01" },
      buildWriteHeaders("2027-03-10T10:00Z"),
    );

    expect(memory).toMatchObject({ title: "Renamed", date: "2027-03-01" });
  });

  test("keeps the later of two titles, whichever arrives last", async () => {
    const path = `/memories/${(await createMemory(alex)).id}`;
    await alex.patch(path, { title: "Later" });
    const memory = await sam.patch(
      path,
      { title: "Earlier" },
      buildWriteHeaders("2027-03-10T10:00Z"),
    );

    expect(memory.title).toBe("Later");
  });

  test("drops the coordinates when the place becomes free text", async () => {
    const { id } = await createMemory(alex, {
      placeName: "Rome",
      lat: 41.9,
      lng: 12.5,
    });
    const memory = await sam.patch(`/memories/${id}`, {
      placeName: "Our kitchen",
    });

    expect(memory).toMatchObject({
      placeName: "Our kitchen",
      lat: null,
      lng: null,
    });
  });

  test.each([
    [{ title: " " }],
    [{ title: null }],
    [{ date: null }],
    [{ date: "" }],
    [{ lat: 41.9, lng: 12.5 }],
  ])("refuses %j", async (changes) => {
    const { id } = await createMemory(alex);

    expect(
      (await alex.request("PATCH", `/memories/${id}`, changes)).status,
    ).toBe(400);
  });
});

describe("the diary", () => {
  test("pages newest first, with no gap or duplicate inside a day", async () => {
    await createMemories(45, String);

    const expected = Array.from({ length: 45 }, (_, index) =>
      String(44 - index),
    );
    expect(await listAllTitles()).toEqual(expected);
  });

  test("filters by trip", async () => {
    const trip = await createTrip({ alex, sam });
    await createMemory(alex, { title: "Siena", tripId: trip.id });
    await createMemory(alex, { title: "Home" });

    expect(await listMemoryTitles(sam, { tripId: trip.id })).toEqual(["Siena"]);
  });

  test("does not link another couple's trip", async () => {
    const trip = await createTrip(await createCouple(server));

    expect((await createMemory(alex, { tripId: trip.id })).tripId).toBeNull();
  });
});

describe("search", () => {
  test.each([" CAFE ", "pastries", "evora", "espresso"])(
    "finds a memory by %j",
    async (q) => {
      const memory = await createMemory(alex, {
        title: "The café",
        text: "Two pastries.",
        placeName: "Évora",
      });
      await addExpense(alex, memory, 300, { name: "Espresso" });
      await createMemory(alex, { title: "Something else" });

      expect(await listMemoryTitles(sam, { q })).toEqual(["The café"]);
    },
  );

  test.each([
    ["lodz", "Łódź"],
    ["STRASSE", "Straße"],
    ["tromso", "Tromsø"],
  ])("matches %j in %j", async (q, title) => {
    await createMemory(alex, { title });

    expect(await listMemoryTitles(sam, { q })).toEqual([title]);
  });

  test("pages through matches that span several batches", async () => {
    await createMemories(230, (index) =>
      index % 10 === 0 ? `Picnic ${index}` : "Walk",
    );

    const expected = Array.from(
      { length: 23 },
      (_, index) => `Picnic ${220 - index * 10}`,
    );
    expect(await listAllTitles({ q: "picnic" })).toEqual(expected);
  });
});
