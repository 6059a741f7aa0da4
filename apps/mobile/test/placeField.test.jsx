import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { PlaceField } from "#components/Place/PlaceField";
import { NO_RESPONSE } from "./support/apiStub";
import { pressText } from "./support/press";
import { renderWithApp } from "./support/render";

const POSITION = { lat: 42.10273, lng: 12.17561 };
const TOWN = {
  id: 1,
  name: "Bracciano",
  region: "Lazio",
  country: "Italy",
  lat: 42.1,
  lng: 12.17,
};

async function openField(value = null) {
  const onChange = jest.fn();
  const app = await renderWithApp(
    <PlaceField label="Place" value={value} onChange={onChange} />,
    {
      routes: {
        "GET /places": { places: [TOWN] },
        "GET /places/nearest": { place: TOWN },
      },
    },
  );
  fireEvent.press(screen.getByRole("button", { name: /^Place/ }));
  const expectPlace = (place) =>
    waitFor(() => expect(onChange).toHaveBeenCalledWith(place));
  return { ...app, expectPlace };
}

function typeSearch(text) {
  fireEvent.changeText(screen.getByLabelText("Search for a place"), text);
}

test("a suggestion brings its coordinates", async () => {
  const { expectPlace } = await openField();

  typeSearch("bracc");
  await pressText("Lazio, Italy");

  await expectPlace({ placeName: "Bracciano", lat: 42.1, lng: 12.17 });
});

test("free text works offline", async () => {
  const { expectPlace, setOnline } = await openField();
  await setOnline(false);

  typeSearch(" Our bench ");
  await pressText("Use “Our bench”");

  await expectPlace({ placeName: "Our bench", lat: null, lng: null });
});

test("typed coordinates can be named when the server is unreachable", async () => {
  const { api, expectPlace } = await openField();
  api.routes["GET /places/nearest"] = NO_RESPONSE;

  typeSearch("42,5 12,25");
  await pressText("Use these coordinates");
  fireEvent.changeText(await screen.findByLabelText("Name"), "The hut");
  await pressText("Done");

  await expectPlace({ placeName: "The hut", lat: 42.5, lng: 12.25 });
});

test("a renamed place keeps its coordinates", async () => {
  const { expectPlace } = await openField({
    placeName: "Bracciano",
    ...POSITION,
  });

  fireEvent.changeText(screen.getByLabelText("Name"), "Our lake");
  await pressText("Done");

  await expectPlace({ placeName: "Our lake", ...POSITION });
});

test("the device's position takes the nearest town's name", async () => {
  const { expectPlace } = await openField();

  await pressText("Use my location");
  await pressText("Done");

  await expectPlace({ placeName: "Bracciano", ...POSITION });
});

test("the exact position stays out of the URL", async () => {
  const { api } = await openField();

  await pressText("Use my location");
  await screen.findByText("Done");

  expect(api.listRequests("GET /places/nearest")).toMatchObject([
    { params: { lat: "42.10", lng: "12.18" } },
  ]);
});

test("a failed position says what to do", async () => {
  const { services } = await openField();
  services.location.getPosition.mockRejectedValue(
    new Error("Location services are disabled"),
  );

  await pressText("Use my location");

  expect(await screen.findByText(/or type the place/)).toBeTruthy();
});

test("a denied permission offers Settings and leaves typing available", async () => {
  const { services, expectPlace } = await openField();
  services.permissions.get.mockResolvedValue({
    granted: false,
    canAskAgain: false,
  });

  await pressText("Use my location");
  await pressText("Open Settings");
  await waitFor(() => expect(services.openSettings).toHaveBeenCalled());
  typeSearch("Home");
  await pressText("Use “Home”");

  await expectPlace({ placeName: "Home", lat: null, lng: null });
  expect(services.location.getPosition).not.toHaveBeenCalled();
});
