import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { CalendarActions } from "#components/Calendar/CalendarActions";
import { CalendarPane } from "#components/Calendar/CalendarPane";
import { screens } from "../src/app/calendar/screens";
import { createErrorResponse } from "./support/apiStub";
import { pressButton } from "./support/press";
import { renderWithApp } from "./support/render";

const BINS = {
  id: "00000000-0000-4000-8000-000000000001",
  title: "Bins out",
  note: "",
  ownerId: null,
  busy: true,
  allDay: true,
  start: "2027-01-08",
  end: "2027-01-08",
  tz: "UTC",
  rrule: "FREQ=WEEKLY;BYDAY=FR",
  skippedDates: [],
};
const EVENT_PATH = `/events/${BINS.id}`;

async function renderCalendar(
  event = BINS,
  dates = ["2027-01-08", "2027-01-15", "2027-01-22"],
) {
  const january = {
    events: [event],
    occurrences: dates.map((date) => ({
      eventId: event.id,
      date,
      start: date,
      end: date,
    })),
  };
  const app = await renderWithApp(
    <>
      <CalendarActions />
      <CalendarPane />
    </>,
    {
      screens,
      routes: {
        "GET /events": ({ params }) =>
          params.from === "2027-01-01"
            ? january
            : { events: [], occurrences: [] },
        [`PATCH ${EVENT_PATH}`]: {},
      },
    },
  );
  await screen.findByText(event.title);
  return app;
}

async function waitForPatchBody(api) {
  await waitFor(() => expect(screen.queryByLabelText("Title")).toBeNull());
  return api.listRequests(`PATCH ${EVENT_PATH}`)[0].body;
}

test("a skip made offline can be undone", async () => {
  const { setOnline } = await renderCalendar();
  await setOnline(false);

  await pressButton(/Bins out/);
  await pressButton("Skip this one");
  await screen.findByText("Nothing planned yet");
  fireEvent.press(await screen.findByText("Undo"));

  expect(await screen.findByText("Bins out")).toBeOnTheScreen();
});

describe("editing one occurrence", () => {
  const SKIP_ROUTE = `PUT ${EVENT_PATH}/skips/2027-01-15`;

  async function saveOccurrence(createResponse) {
    const app = await renderCalendar();
    app.api.routes["POST /events"] = createResponse;
    app.api.routes[SKIP_ROUTE] = {};
    await pressButton(/Bins out/);
    await pressButton("Change only this one");
    await pressButton("Save event");
    await waitFor(() =>
      expect(app.api.listRequests("POST /events")).toHaveLength(1),
    );
    return app;
  }

  test("skips the original after a restart during the request", async () => {
    const { api, restart } = await saveOccurrence(new Promise(() => {}));
    api.routes["POST /events"] = {};

    await restart();

    await waitFor(() => expect(api.listRequests(SKIP_ROUTE)).toHaveLength(1));
  });

  test("keeps the original if the replacement is refused", async () => {
    const { api } = await saveOccurrence(createErrorResponse(409));

    await screen.findByText("That didn’t work.");

    expect(api.listRequests(SKIP_ROUTE)).toEqual([]);
  });
});

test("ending a routine offline keeps its earlier days", async () => {
  const { setOnline } = await renderCalendar();
  await setOnline(false);

  await pressButton(/Bins out/);
  await pressButton("End routine here");
  await pressButton("End it");
  await screen.findByText("Nothing planned yet");

  expect(screen.getByLabelText(/, 1 event/)).toHaveAccessibleName(
    "8 January 2027, 1 event",
  );
});

test("an event moved offline shows in its new month", async () => {
  const date = "2027-01-15";
  const { setOnline } = await renderCalendar(
    { ...BINS, start: date, end: date, rrule: null },
    [date],
  );
  await setOnline(false);

  await pressButton(/Bins out/);
  await pressButton("Edit event");
  await pressButton(/^Starts/);
  await pressButton("Next month");
  await pressButton("3 February 2027");
  await pressButton("Save event");
  await screen.findByText("Nothing planned yet");
  await pressButton("Next month");

  expect(
    await screen.findByLabelText("3 February 2027, 1 event"),
  ).toBeOnTheScreen();
});

test("a rename leaves the schedule out of the request", async () => {
  const { api } = await renderCalendar();

  await pressButton(/Bins out/);
  await pressButton("Edit routine");
  fireEvent.changeText(await screen.findByLabelText("Title"), "Recycling");
  await pressButton("Save routine");

  expect(await waitForPatchBody(api)).toEqual({ title: "Recycling" });
});

test("monthly from the 31st is saved as the month’s last day, on the event’s own clock", async () => {
  const { api } = await renderCalendar({
    ...BINS,
    allDay: false,
    tz: "Asia/Kathmandu",
    start: "2026-12-31T01:00:00+05:45",
    end: "2026-12-31T02:00:00+05:45",
  });

  await pressButton(/Bins out/);
  await pressButton("Edit routine");
  await screen.findByText("These are Kathmandu times.");
  fireEvent.press(screen.getByRole("radio", { name: "Monthly" }));
  await pressButton("Save routine");

  expect(await waitForPatchBody(api)).toEqual({
    start: "2026-12-31T01:00",
    end: "2026-12-31T02:00",
    rrule: "FREQ=MONTHLY;BYMONTHDAY=-1",
  });
});

test("a refused event keeps its text, also after a restart", async () => {
  const { api, restart } = await renderCalendar();
  api.routes["POST /events"] = createErrorResponse(400, {
    error: "invalid_input",
    message: "Not that one.",
    field: "rrule",
  });

  await pressButton("New event");
  fireEvent.changeText(await screen.findByLabelText("Title"), "Pottery");
  await pressButton("Save event");
  await screen.findByText("Not that one.");
  await restart();
  await pressButton("New event");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Pottery");
});

test("a file over the limit is refused with the reason", async () => {
  const { services } = await renderCalendar();
  services.calendarFiles.pickFile.mockResolvedValue({ bytes: null });

  await pressButton("Import and export");
  await pressButton("Choose an .ics file");

  expect(await screen.findByText(/over 10 MB/)).toBeOnTheScreen();
});

describe("an import in progress", () => {
  beforeEach(async () => {
    const { api, services } = await renderCalendar();
    api.routes["POST /events/import"] = () => new Promise(() => {});
    services.calendarFiles.pickFile.mockResolvedValue({
      bytes: new ArrayBuffer(1),
    });
    await pressButton("Import and export");
    await pressButton("Choose an .ics file");
  });

  test("is named on the button", async () => {
    expect(await screen.findByText("Bringing it in…")).toBeOnTheScreen();
  });

  test("disables the choice of sharing titles", async () => {
    await screen.findByText("Bringing it in…");

    fireEvent.press(screen.getByText("Share the titles"));

    expect(screen.getByText("Sam sees only “Busy”.")).toBeOnTheScreen();
  });
});

describe("a truncated calendar", () => {
  const NOTICE_TEXT = "Too many events to show";

  async function renderTruncatedCalendar() {
    const { api, emitEvent } = await renderCalendar();
    api.routes["GET /events"] = {
      events: [],
      occurrences: [],
      truncated: true,
    };
    await emitEvent({ type: "changed", resources: ["events"] });
  }

  test("links to the removal of imported events", async () => {
    await renderTruncatedCalendar();

    fireEvent.press(await screen.findByText(NOTICE_TEXT));

    expect(await screen.findByText("Remove what I imported")).toBeOnTheScreen();
  });

  test("shows its notice in the agenda", async () => {
    await renderTruncatedCalendar();

    await pressButton("Show the agenda");

    expect(await screen.findByText(NOTICE_TEXT)).toBeOnTheScreen();
  });
});
