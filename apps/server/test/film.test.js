import { createVideo } from "@twomorrow/dev/media/video";
import { addDays, listDates } from "@twomorrow/rules";
import { postDailyPhoto } from "@twomorrow/test/media";
import { attachPhotos, createMemory } from "@twomorrow/test/memories";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import fc from "fast-check";
import { beforeEach, describe, expect, test } from "vitest";
import { selectAcrossGroups } from "#api/film/selection";

const TODAY = "2027-03-10";

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

async function createMemoryWithPhotos(photoCount, fields) {
  const memory = await createMemory(alex, fields);
  await attachPhotos(alex, memory, photoCount);
  return memory;
}

async function createMemorySeries(firstDate, count, intervalDays) {
  for (let index = 0; index < count; index += 1) {
    await createMemoryWithPhotos(1, {
      date: addDays(firstDate, index * intervalDays),
    });
  }
}

async function listSlideDates(query = "") {
  const { slides } = await alex.get(`/film/slides${query}`);
  return slides.map(({ date }) => date);
}

test("a new couple is missing ten items", async () => {
  expect(await alex.get("/film")).toEqual({ missingCount: 10, years: [] });
});

test("the film is refused with nine items", async () => {
  await createMemoryWithPhotos(9);

  expect((await alex.get("/film")).missingCount).toBe(1);
  expect((await alex.request("GET", "/film/slides")).status).toBe(409);
});

test("ten items make a film whose slides carry date, title and place", async () => {
  const { date, title } = await createMemoryWithPhotos(10, {
    placeName: "Bracciano",
  });

  const { slides } = await sam.get("/film/slides");
  expect(slides).toMatchObject(
    Array(10).fill({ date, title, placeName: "Bracciano" }),
  );
});

test("unlocked daily photos count as items", async () => {
  await postDailyPhoto(alex, TODAY);
  await postDailyPhoto(sam, TODAY);

  expect((await alex.get("/film")).missingCount).toBe(8);
});

test("a locked daily photo is in its author's film only", async () => {
  await createMemoryWithPhotos(10, { date: TODAY });
  const { mediaKey } = (await postDailyPhoto(sam, TODAY)).mine;

  expect(JSON.stringify(await sam.get("/film/slides"))).toContain(mediaKey);
  expect(JSON.stringify(await alex.get("/film/slides"))).not.toContain(
    mediaKey,
  );
});

test("a deleted memory's photos do not count", async () => {
  const { id } = await createMemoryWithPhotos(3);
  await sam.delete(`/memories/${id}`);

  expect((await alex.get("/film")).missingCount).toBe(10);
});

describe("with media in 2024 and 2026", () => {
  beforeEach(async () => {
    await createMemoryWithPhotos(2, { date: "2024-12-31" });
    await createMemory(alex, { date: "2025-06-01" });
    await createMemoryWithPhotos(8, { date: "2026-01-01" });
  });

  test("only those years are offered", async () => {
    expect((await alex.get("/film")).years).toEqual([2024, 2026]);
  });

  test("a year's film holds that year alone", async () => {
    expect(await listSlideDates("?year=2024")).toEqual([
      "2024-12-31",
      "2024-12-31",
    ]);
  });

  test("a year without media has no slides", async () => {
    expect(await listSlideDates("?year=2025")).toEqual([]);
  });
});

test("slides spread over the whole period although one month holds most items", async () => {
  await createMemorySeries("2025-01-01", 30, 1);
  await createMemorySeries("2025-03-01", 20, 35);

  const dates = await listSlideDates();
  expect(dates.filter((date) => date >= "2025-03-01")).toHaveLength(20);
});

test("one very old memory does not crowd out the recent ones", async () => {
  await createMemoryWithPhotos(1, { date: "2005-05-05" });
  await createMemorySeries("2027-01-01", 46, 1);

  const dates = await listSlideDates();
  expect(dates).toHaveLength(24);
  expect(dates.at(-1)).toBe("2027-02-15");
});

test("among sixty days of daily photos, three memories keep their covers and clip", async () => {
  server.clock.setTime("2027-05-08T11:00Z");
  for (const date of listDates(TODAY, "2027-05-08"))
    await postDailyPhoto(alex, date);
  await createMemoryWithPhotos(1, { title: "Lake", date: "2027-03-11" });
  await createMemoryWithPhotos(1, { title: "Fair", date: "2027-03-27" });
  const { id } = await createMemoryWithPhotos(1, {
    title: "Party",
    date: "2027-04-21",
  });
  const { mediaKey } = await alex.post(
    "/media",
    await createVideo({ seed: 1, durationSeconds: 1 }),
  );
  await alex.post(`/memories/${id}/attachments`, { mediaKey });

  const { slides } = await alex.get("/film/slides");

  expect(slides.filter(({ title }) => title)).toMatchObject([
    { title: "Lake" },
    { title: "Fair" },
    { title: "Party", media: { kind: "photo" } },
    { title: "Party", media: { kind: "video" } },
  ]);
});

describe("selectAcrossGroups", () => {
  const anyItem = fc.record({ preferred: fc.boolean() });
  const anyGroups = fc.array(fc.array(anyItem, { maxLength: 12 }), {
    maxLength: 30,
  });
  const isPreferred = (item) => item.preferred;

  test("fills maxCount when there are enough items", () => {
    fc.assert(
      fc.property(anyGroups, fc.nat(60), (groups, maxCount) => {
        const expectedCount = Math.min(maxCount, groups.flat().length);
        expect(selectAcrossGroups(groups, maxCount, isPreferred)).toHaveLength(
          expectedCount,
        );
      }),
    );
  });

  test("takes a preferred item before another group's second", () => {
    const groups = [
      ["a1", "a2"],
      ["b1", "b2"],
      ["c1", "c2", "clip"],
    ];

    expect(selectAcrossGroups(groups, 4, (item) => item === "clip")).toEqual([
      "a1",
      "b1",
      "c1",
      "clip",
    ]);
  });

  test("takes the first item of every group when they all fit", () => {
    fc.assert(
      fc.property(anyGroups, (groups) => {
        const selected = selectAcrossGroups(groups, groups.length, isPreferred);
        return groups.every(([first]) => !first || selected.includes(first));
      }),
    );
  });
});
