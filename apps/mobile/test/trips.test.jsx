import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import TripEditorScreen from "#app/trips/TripEditorScreen";
import TripShareScreen from "#app/trips/TripShareScreen";
import TripsScreen from "#app/trips/TripsScreen";
import { describeTripTiming } from "#utils/tripText";
import { createFakeServices } from "./support/fakeServices";
import { pressButton } from "./support/press";
import { renderWithApp } from "./support/render";

const ROME = { placeName: "Rome", lat: 41.89193, lng: 12.51133 };
const FARM = { placeName: "The farm", lat: null, lng: null };
const FLORENCE = { placeName: "Florence", lat: 43.77925, lng: 11.24626 };
const TRIP = {
  id: "trip-1",
  title: "North",
  start: "2027-05-03",
  end: "2027-05-09",
  stops: [ROME, FARM, FLORENCE],
};
const PATCH_ROUTE = "PATCH /trips/trip-1";

function renderScreen(Screen, { routes, mapboxToken } = {}) {
  return renderWithApp(Screen, {
    params: { id: TRIP.id },
    routes: {
      "GET /trips": { trips: [TRIP], nextCursor: null },
      [PATCH_ROUTE]: TRIP,
      ...routes,
    },
    services: { config: { ...createFakeServices().config, mapboxToken } },
  });
}

test("the list has one heading for upcoming trips and one for the rest", async () => {
  const trips = ["2027-06-01", "2027-05-01", "2026-09-01"].map((start) => ({
    ...TRIP,
    id: start,
    start,
    end: start,
  }));
  await renderScreen(TripsScreen, {
    routes: { "GET /trips": { trips, nextCursor: null } },
  });

  expect(await screen.findAllByText("Still to come")).toHaveLength(1);
  expect(screen.getAllByText("So far")).toHaveLength(1);
});

describe("the map view", () => {
  async function openMap(options = { mapboxToken: "pk.test" }) {
    const app = await renderScreen(TripsScreen, options);
    fireEvent.press(await screen.findByRole("tab", { name: "Map" }));
    return app;
  }

  function sendPageMessage(type) {
    fireEvent(
      screen.getByTestId("map-frame"),
      "message",
      JSON.stringify({ type }),
    );
  }

  const isStopsListShown = () => screen.queryByText("+ 234 km") !== null;

  afterEach(() => jest.useRealTimers());

  test("lists the stops without a token", async () => {
    await openMap({});

    expect(isStopsListShown()).toBe(true);
  });

  test("lists the stops offline", async () => {
    const { setOnline } = await openMap();

    await setOnline(false);

    expect(isStopsListShown()).toBe(true);
  });

  test.each([
    ["listening", 4999, false],
    ["listening", 5000, true],
    ["loaded", 5000, false],
    ["failed", 0, true],
  ])(
    "after %j and %d ms, listing the stops is %s",
    async (type, elapsedMs, expected) => {
      await renderScreen(TripsScreen, { mapboxToken: "pk.test" });
      const mapTab = await screen.findByRole("tab", { name: "Map" });
      jest.useFakeTimers({
        doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
      });
      fireEvent.press(mapTab);

      sendPageMessage(type);
      await act(async () => jest.advanceTimersByTime(elapsedMs));

      expect(isStopsListShown()).toBe(expected);
    },
  );

  test("says that Mapbox failed to load", async () => {
    await openMap();

    sendPageMessage("failed");

    expect(screen.getByText("The full map didn’t load")).toBeOnTheScreen();
  });

  test("loads Mapbox again on request", async () => {
    await openMap();
    sendPageMessage("failed");

    await pressButton("Retry");

    expect(screen.getByTestId("map-frame")).toBeTruthy();
  });

  test("sends the trips of every page to Mapbox", async () => {
    const olderTrip = { ...TRIP, id: "trip-0" };
    const getPage = ({ params }) =>
      params.cursor
        ? { trips: [olderTrip], nextCursor: null }
        : { trips: [TRIP], nextCursor: "next" };
    const { services } = await openMap({
      mapboxToken: "pk.test",
      routes: { "GET /trips": getPage },
    });

    sendPageMessage("listening");

    await waitFor(() => {
      const [message] = services.MapFrame.postMessage.mock.lastCall;
      expect(JSON.parse(message).routes).toMatchObject([
        { id: "trip-1" },
        { id: "trip-0" },
      ]);
    });
  });
});

describe("the editor", () => {
  async function saveAndReadPatch(api) {
    await pressButton("Save trip");
    await waitFor(() => expect(api.listRequests(PATCH_ROUTE)).toHaveLength(1));
    return api.listRequests(PATCH_ROUTE)[0].body;
  }

  test("sends only the edited field", async () => {
    const { api } = await renderScreen(TripEditorScreen);

    await pressButton(/^The farm/);
    await pressButton("Remove stop");

    expect(await saveAndReadPatch(api)).toEqual({ stops: [ROME, FLORENCE] });
  });

  test("sends both dates when one changes", async () => {
    const { api } = await renderScreen(TripEditorScreen);

    await pressButton(/^Last day/);
    await pressButton("12 May 2027");

    expect(await saveAndReadPatch(api)).toEqual({
      start: "2027-05-03",
      end: "2027-05-12",
    });
  });

  test("explains an end before the start and keeps the text", async () => {
    await renderScreen(TripEditorScreen);
    fireEvent.changeText(await screen.findByLabelText("Title"), "South");

    await pressButton(/^First day/);
    await pressButton("20 May 2027");
    await pressButton("Save trip");

    expect(await screen.findByText(/can’t be before the first/)).toBeTruthy();
    expect(screen.getByDisplayValue("South")).toBeTruthy();
  });

  test("restores reordered stops after a restart", async () => {
    const { api, restart } = await renderScreen(TripEditorScreen);
    await pressButton("Move Rome later");

    await restart();

    expect(await saveAndReadPatch(api)).toEqual({
      stops: [FARM, ROME, FLORENCE],
    });
  });

  test("deletes the trip after a confirmation", async () => {
    const route = "DELETE /trips/trip-1";
    const { api } = await renderScreen(TripEditorScreen, {
      routes: { [route]: {} },
    });

    await pressButton("Delete trip");
    await pressButton("Delete");

    await waitFor(() => expect(api.listRequests(route)).toHaveLength(1));
  });

  test("fetches a trip that is not on a loaded page", async () => {
    await renderScreen(TripEditorScreen, {
      routes: {
        "GET /trips": { trips: [], nextCursor: "next" },
        "GET /trips/trip-1": TRIP,
      },
    });

    expect(await screen.findByDisplayValue("North")).toBeTruthy();
  });

  test("says so when the partner deletes the trip", async () => {
    const { api, emitEvent } = await renderScreen(TripEditorScreen);
    await screen.findByDisplayValue("North");

    api.routes["GET /trips"] = { trips: [], nextCursor: null };
    await emitEvent({ type: "changed", resources: ["trips"] });

    expect(await screen.findByText("This trip was deleted")).toBeTruthy();
  });
});

describe("the share card", () => {
  test("goes to the share sheet as a PNG", async () => {
    const { services } = await renderScreen(TripShareScreen);

    await pressButton("Share");

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      "/cache/capture.png",
      "image/png",
    );
  });

  test("says that its total leaves out an unlocated stop", async () => {
    await renderScreen(TripShareScreen);

    expect(
      await screen.findByText("Leaves out 1 stop with no pin"),
    ).toBeTruthy();
  });
});

test.each([
  ["2027-05-01", "In 2 days"],
  ["2027-05-02", "Tomorrow"],
  ["2027-05-03", "Day 1 of 7"],
  ["2027-05-09", "Day 7 of 7"],
  ["2027-05-10", "7 days"],
])("on %s a trip of 3 to 9 May reads %j", (today, expected) => {
  expect(describeTripTiming(TRIP, today)).toBe(expected);
});
