import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import MemoryEditorScreen from "#app/memories/MemoryEditorScreen";
import { buildAssets } from "./support/mediaServices";
import {
  buildAttachments,
  buildExpense,
  buildMemory,
} from "./support/memoryFixtures";
import { renderWithApp } from "./support/render";

function renderNewMemory() {
  return renderWithApp(MemoryEditorScreen, {
    routes: { "POST /memories": {} },
    screens: [{ name: "Memory", children: () => null }],
  });
}

async function renderExistingMemory(fields) {
  const memory = buildMemory(fields);
  const path = `/memories/${memory.id}`;
  const app = await renderWithApp(MemoryEditorScreen, {
    params: { id: memory.id },
    routes: { [`GET ${path}`]: () => ({ ...memory }), [`PATCH ${path}`]: {} },
  });
  await screen.findByLabelText("Title");
  return { ...app, memory, path };
}

function pickPhotos({ picker }, count) {
  picker.pickFromLibrary.mockResolvedValue(buildAssets(count));
  fireEvent.press(screen.getByLabelText("Add photos and videos"));
}

async function saveAndGetBody(api, route) {
  fireEvent.press(await screen.findByText("Save memory"));
  await waitFor(() => expect(api.listRequests(route)).toHaveLength(1));
  return api.listRequests(route)[0].body;
}

test("acceptance 8: selecting 51 items attaches 50 and shows the limit", async () => {
  const { services } = await renderNewMemory();

  pickPhotos(services, 51);

  expect(
    await screen.findByText(/holds up to 50 photos and videos/),
  ).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Photo \d+ of 50/)).toHaveLength(50);
});

test("saved attachments count towards the limit", async () => {
  const { services } = await renderExistingMemory({
    attachments: buildAttachments(49),
  });

  pickPhotos(services, 2);

  await screen.findByText(/holds up to 50/);
  expect(services.files.store).toHaveBeenCalledTimes(1);
});

test("discarding the draft removes its picked files", async () => {
  const { services } = await renderNewMemory();
  pickPhotos(services, 2);

  fireEvent.press(await screen.findByText("Discard changes"));
  fireEvent.press(await screen.findByText("Discard"));

  await waitFor(() => expect(services.files.remove).toHaveBeenCalledTimes(2));
});

test("a draft resumed days later keeps the day on which it was started", async () => {
  const { api, services, restart } = await renderNewMemory();
  fireEvent.changeText(screen.getByLabelText("Title"), "Late pizza");
  await screen.findByText("Discard changes");

  services.clock.getNow = () => new Date("2027-01-18T12:00:00Z");
  await restart();

  expect(await saveAndGetBody(api, "POST /memories")).toMatchObject({
    title: "Late pizza",
    date: "2027-01-15",
  });
});

test("an edit sends only the changed field", async () => {
  const { api, path } = await renderExistingMemory({
    text: "Old words",
    placeName: "Rome",
  });

  fireEvent.changeText(screen.getByLabelText("Title"), " Renamed ");

  expect(await saveAndGetBody(api, `PATCH ${path}`)).toEqual({
    title: "Renamed",
  });
});

test("a resumed draft sends the text that it started from as baseText", async () => {
  const { api, memory, path, restart } = await renderExistingMemory({
    text: "Old words",
  });
  fireEvent.changeText(screen.getByLabelText("The story"), "My words");
  await screen.findByText("Discard changes");

  memory.text = "Sam’s words";
  await restart();

  expect(await saveAndGetBody(api, `PATCH ${path}`)).toEqual({
    text: "My words",
    baseText: "Old words",
  });
});

test("a changed amount is sent with its currency and nothing else", async () => {
  const expense = buildExpense();
  const { api } = await renderExistingMemory({ expenses: [expense] });

  fireEvent.press(screen.getByText("Car hire"));
  fireEvent.changeText(screen.getByLabelText("Amount"), "12,40");
  fireEvent.press(screen.getByText("Save expense"));
  await screen.findByText("Sam owes you €6.20");

  expect(await saveAndGetBody(api, `PATCH /expenses/${expense.id}`)).toEqual({
    amountCents: 1240,
    currency: "EUR",
  });
});

test("“Photos from that day” reads the gallery for the memory's date", async () => {
  const { services, memory } = await renderExistingMemory();

  fireEvent.press(screen.getByText("Photos from that day"));

  await waitFor(() =>
    expect(services.gallery.listDayItems).toHaveBeenCalledWith(memory.date),
  );
});
