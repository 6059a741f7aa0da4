import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import fc from "fast-check";
import sql from "sql-template-tag";
import { beforeAll, expect, test } from "vitest";
import { collectSearchKeys, readTowns } from "#api/places/geoNames";
import { importPlaces } from "#api/places/importPlaces";

const server = setUpSuiteServer();
let alex;

beforeAll(async () => {
  await server.db.query(sql`TRUNCATE places, place_names`);
  await Promise.all([importPlaces(server.db), importPlaces(server.db)]);
  ({ alex } = await createCouple(server));
});

async function suggestPlaces(text) {
  const { places } = await alex.get(`/places?q=${encodeURIComponent(text)}`);
  return places;
}

test("a suggestion has its region, country and coordinates", async () => {
  const [place] = await suggestPlaces("Florence");

  expect(place).toEqual({
    id: 3176959,
    name: "Florence",
    region: "Tuscany",
    country: "Italy",
    lat: 43.77925,
    lng: 11.24626,
  });
});

test.each([
  ["Rome", "Rome", "Italy"],
  ["  rOMA ", "Rome", "Italy"],
  ["ro", "Rome", "Italy"],
  ["Firenze", "Florence", "Italy"],
  ["Venice", "Venice", "Italy"],
  ["München", "Munich", "Germany"],
  ["munchen", "Munich", "Germany"],
  ["Cologne", "Köln", "Germany"],
  ["sao paulo", "São Paulo", "Brazil"],
  ["Lodz", "Łódź", "Poland"],
  ["tromso", "Tromsø", "Norway"],
  ["İSTANBUL", "Istanbul", "Türkiye"],
  ["st etienne", "Saint-Étienne", "France"],
  ["東京", "Tokyo", "Japan"],
  ["москва", "Moscow", "Russia"],
  ["Bath", "Bath", "United Kingdom"],
  ["london canada", "London", "Canada"],
])("%j suggests %s, %s first", async (text, name, country) => {
  const [place] = await suggestPlaces(text);

  expect(place).toMatchObject({ name, country });
});

test.each(["Paris, Texas", "paris tx", "Paris, Tex", "Paris, Texas, USA"])(
  "%j selects the town by its region",
  async (text) => {
    const [place] = await suggestPlaces(text);

    expect(place).toMatchObject({ name: "Paris", region: "Texas" });
  },
);

test("one letter suggests the five largest towns that start with it", async () => {
  const places = await suggestPlaces("s");

  expect(places.map(({ name }) => name)).toEqual([
    "Shanghai",
    "Shenzhen",
    "São Paulo",
    "Seoul",
    "Shenyang",
  ]);
});

test.each(["", "   ", "%", "_", "\0", "our secret beach"])(
  "%j suggests nothing",
  async (text) => {
    expect(await suggestPlaces(text)).toEqual([]);
  },
);

test("no text suggests a town twice", async () => {
  const texts = fc.oneof(
    fc.stringMatching(/^[a-z ]{1,4}$/),
    fc.string({ unit: "binary" }),
  );
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const ids = (await suggestPlaces(text)).map(({ id }) => id);
      expect(ids).toEqual([...new Set(ids)]);
    }),
  );
});

test("a query over 120 characters is refused", async () => {
  const response = await alex.request("GET", `/places?q=${"a".repeat(121)}`);

  expect(response).toMatchObject({ status: 400, body: { field: "q" } });
});

test("a position gets the nearest town", async () => {
  const { place } = await alex.get("/places/nearest?lat=42.10&lng=12.18");

  expect(place.name).toBe("Bracciano");
});

test.each([
  "lat=0&lng=-30",
  "lat=90&lng=180",
  "lat=-90&lng=0",
  "lat=1e-300&lng=1e-300",
])("%s has no town nearby", async (query) => {
  expect(await alex.get(`/places/nearest?${query}`)).toEqual({ place: null });
});

test.each(["lat=91&lng=0", "lat=north&lng=0", "lat=0"])(
  "the position %s is refused",
  async (query) => {
    const response = await alex.request("GET", `/places/nearest?${query}`);

    expect(response.status).toBe(400);
  },
);

test("two concurrent imports fill the tables once", async () => {
  const towns = await readTowns();

  const counts = await server.db.queryRow(sql`
    SELECT (SELECT count(*) FROM places) AS place_count,
      (SELECT count(*) FROM place_names) AS name_count`);

  expect(counts).toEqual({
    placeCount: towns.length,
    nameCount: towns.reduce(
      (sum, town) => sum + collectSearchKeys(town).size,
      0,
    ),
  });
});
