import {
  checkScreen,
  expect,
  getButton,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import { stubMapbox } from "@twomorrow/test/mapboxStub";
import { searchPlace } from "@twomorrow/test/places";
import { createTrip, findStops, FLORENCE, ROME } from "@twomorrow/test/trips";

test("stops edited offline survive a restart and merge with the partner's rename", async ({
  couple,
  openPhone,
}) => {
  const trip = await createTrip(couple);
  const phone = await openPhone(couple.alex);
  const { page } = phone;
  await phone.openTab("Trips");
  await pressButton(page, trip.title);
  await pressButton(page, "Edit trip");
  const sheet = await searchPlace(page, "Add a stop", "sien");
  await expect(sheet.getByText("Tuscany, Italy")).toBeVisible();
  await checkScreen(page, "place-search");
  await sheet.getByText("Tuscany, Italy").click();
  await phone.waitUntilStored(trip.title);

  await phone.goOffline();
  await searchPlace(page, "Add a stop", "Nonna’s farm");
  await sheet.getByText("Use “Nonna’s farm”").click();
  await pressButton(page, "Move Siena earlier");
  await checkScreen(page, "trip-editor");
  await pressButton(page, "Save trip");
  await expect(getButton(page, "Share card")).toBeVisible();
  await couple.sam.patch(`/trips/${trip.id}`, { title: "North, slowly" });
  await phone.restart();
  await phone.openTab("Trips");
  await expect(page.getByText("At least 237 km")).toBeVisible();
  await phone.goOnline();

  await expect(page.getByText("North, slowly")).toBeVisible();
  await expect
    .poll(() => couple.sam.get(`/trips/${trip.id}`))
    .toMatchObject({
      title: "North, slowly",
      stops: [
        ROME,
        { placeName: "Siena" },
        FLORENCE,
        { placeName: "Nonna’s farm", lat: null },
      ],
    });
});

test("the Mapbox page gets names as data, fits the stops, and a tap opens the trip", async ({
  couple,
  openPhone,
}) => {
  const placeName = "</script><b>`${1 + 1}`</b>";
  const trip = await createTrip(couple, {
    stops: [{ ...ROME, placeName }, FLORENCE],
  });
  const { page, context, openTab } = await openPhone(couple.alex, {
    query: { mapboxToken: "pk.test" },
  });
  await stubMapbox(context);
  await openTab("Trips");
  await openTab("Map");
  const map = page.frameLocator("iframe").locator("#map");
  const readMap = () =>
    map.evaluate(() => JSON.parse(JSON.stringify(window.mapStub ?? {})));

  await expect.poll(readMap).toMatchObject({
    options: { accessToken: "pk.test" },
    bounds: [
      [FLORENCE.lng, ROME.lat],
      [ROME.lng, FLORENCE.lat],
    ],
    sources: {
      trips: {
        features: [
          { geometry: { type: "LineString" } },
          { properties: { placeName } },
          { properties: { placeName: "Florence" } },
        ],
      },
    },
  });
  await couple.sam.patch(`/trips/${trip.id}`, { stops: [FLORENCE] });
  await expect.poll(readMap).toMatchObject({
    sources: {
      trips: { features: [{ properties: { placeName: "Florence" } }] },
    },
  });
  await map.click();
  await expect(page.getByRole("heading", { name: trip.title })).toBeVisible();
});

test("the stops list and our own drawing replace a Mapbox library that fails to load", async ({
  couple,
  openPhone,
}) => {
  await createTrip(couple);
  await createTrip(couple, {
    title: "Portugal by train",
    start: "2026-09-28",
    end: "2026-10-06",
    stops: await findStops(couple.alex, ["Porto", "Coimbra", "Lisbon", "Faro"]),
  });
  const { page, context, openTab } = await openPhone(couple.alex, {
    query: { mapboxToken: "pk.test" },
  });
  await stubMapbox(context, "");
  await openTab("Trips");
  await expect(page.getByText("In 54 days")).toBeVisible();
  await checkScreen(page, "trips");

  await openTab("Map");

  await expect(page.getByText("+ 234 km")).toBeVisible();
  await expect(
    page.getByRole("img", { name: "Map of your trips" }),
  ).toBeVisible();
  await checkScreen(page, "trips-map");
});
