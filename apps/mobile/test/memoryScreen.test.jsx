import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ATTACHMENT_LIMIT_MESSAGE } from "@twomorrow/rules";
import MemoryEditorScreen from "#app/memories/MemoryEditorScreen";
import MemoryScreen from "#app/memories/MemoryScreen";
import { TripMemories } from "#components/Memories/TripMemories";
import { createErrorResponse } from "./support/apiStub";
import { PARTNER } from "./support/fixtures";
import { buildExpense, buildMemory } from "./support/memoryFixtures";
import { pressButton } from "./support/press";
import { renderWithApp } from "./support/render";
import { rejectWrites } from "./support/storageFaults";

async function renderMemory(fields) {
  const memory = buildMemory(fields);
  const path = `/memories/${memory.id}`;
  const app = await renderWithApp(MemoryScreen, {
    params: { id: memory.id },
    routes: { [`GET ${path}`]: () => ({ ...memory }) },
    screens: [{ name: "MemoryEditor", component: MemoryEditorScreen }],
  });
  await screen.findByText(memory.title);
  return { ...app, memory, path };
}

test.each([
  ["Sam owes you €5.00", { amountCents: 1001 }],
  ["You owe Sam €5.00", { amountCents: 1001, payerId: PARTNER.id }],
  ["Sam owes you ¥1,500", { amountCents: 3000, currency: "JPY" }],
  ["You’re even", { amountCents: 1 }],
])("the balance reads “%s”", async (expectedText, fields) => {
  await renderMemory({ expenses: [buildExpense(fields)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("settling sends the version that the confirmation showed", async () => {
  const { api, memory, path, emitEvent } = await renderMemory({
    expenses: [buildExpense()],
    expensesVersion: 1,
  });
  const route = `PUT ${path}/settlement`;
  api.routes[route] = createErrorResponse(409, {
    error: "expenses_changed",
    message: "They changed.",
  });
  fireEvent.press(screen.getByText("Mark as settled"));

  Object.assign(memory, {
    expenses: [buildExpense({ name: "Taxi" })],
    expensesVersion: 2,
  });
  await emitEvent({ type: "changed", resources: ["memories"] });
  await screen.findByText("Taxi", { includeHiddenElements: true });
  fireEvent.press(screen.getByText("Settled"));

  await screen.findByText("They changed.");
  expect(api.listRequests(route)[0].body).toEqual({ expensesVersion: 1 });
});

test("settling is disabled while an expense is queued", async () => {
  const { setOnline } = await renderMemory({ expenses: [buildExpense()] });
  await setOnline(false);

  fireEvent.press(screen.getByText("Car hire"));
  fireEvent.press(screen.getByText("Sam"));
  fireEvent.press(screen.getByText("Save expense"));

  await screen.findByText("You owe Sam €40.00");
  expect(screen.getByText("Mark as settled")).toBeDisabled();
});

test("a replaced text is appended to the current one", async () => {
  const { api, path } = await renderMemory({
    text: "Sam’s words",
    replacedTexts: [{ id: "kept", text: "My words" }],
  });
  api.routes[`PATCH ${path}`] = {};

  fireEvent.press(screen.getByText("Add to the memory"));

  await waitFor(() =>
    expect(api.listRequests(`DELETE ${path}/replaced-texts/kept`)).toHaveLength(
      1,
    ),
  );
  expect(api.listRequests(`PATCH ${path}`)[0].body.text).toBe(
    "Sam’s words\n\nMy words",
  );
});

test("an appended text is not offered again after a restart during the request", async () => {
  const { api, path, restart } = await renderMemory({
    text: "Sam’s words",
    replacedTexts: [{ id: "kept", text: "My words" }],
  });
  api.routes[`PATCH ${path}`] = () => new Promise(() => {});
  fireEvent.press(screen.getByText("Add to the memory"));
  await waitFor(() =>
    expect(api.listRequests(`PATCH ${path}`)).toHaveLength(1),
  );

  await restart();

  await screen.findByText("Sam’s words\n\nMy words");
  expect(screen.queryByText("Add to the memory")).not.toBeOnTheScreen();
});

describe("a queued photo that an edit removes", () => {
  async function removeQueuedPhoto() {
    const app = await renderMemory();
    await app.setOnline(false);
    await pressButton("Edit memory");
    await pressButton("Add photos and videos");
    await screen.findByLabelText("Photo 1 of 1, cover");
    await pressButton("Save memory");
    await pressButton("Edit memory");
    await pressButton(/^Photo 1 of 1, cover/);
    await pressButton("Remove from memory");
    return app;
  }

  test("is deleted by the save", async () => {
    const { services } = await removeQueuedPhoto();

    await pressButton("Save memory");

    await waitFor(() => expect(services.files.remove).toHaveBeenCalledTimes(1));
  });

  test("is kept if the save cannot be stored", async () => {
    const { services } = await removeQueuedPhoto();
    rejectWrites(services.storage);

    await pressButton("Save memory");

    await screen.findByText(/couldn’t save this/);
    expect(services.files.remove).not.toHaveBeenCalled();
  });
});

test("a photo that the server refuses at the limit stays, with the message", async () => {
  const { api, path, services } = await renderMemory();
  api.routes[`PATCH ${path}`] = {};
  api.routes[`POST ${path}/attachments`] = createErrorResponse(409, {
    error: "attachment_limit",
    message: ATTACHMENT_LIMIT_MESSAGE,
  });

  fireEvent.press(screen.getByLabelText("Edit memory"));
  fireEvent.press(await screen.findByLabelText("Add photos and videos"));
  await screen.findByLabelText("Photo 1 of 1, cover");
  fireEvent.press(screen.getByText("Save memory"));

  expect(await screen.findByText(ATTACHMENT_LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(services.files.remove).not.toHaveBeenCalled();
});

test("offline, a memory shows the diary's copy if that is newer than its own", async () => {
  const memory = buildMemory();
  const { navigation, emitEvent, setOnline } = await renderWithApp(
    <TripMemories />,
    {
      routes: {
        "GET /memories": () => ({
          memories: [{ ...memory }],
          nextCursor: null,
        }),
        [`GET /memories/${memory.id}`]: { ...memory, text: "Old words" },
      },
      screens: [{ name: "Memory", component: MemoryScreen }],
    },
  );
  fireEvent.press(await screen.findByText(memory.title));
  await screen.findByText("Old words");
  act(() => navigation.goBack());
  Object.assign(memory, { title: "Renamed", text: "New words" });
  await emitEvent({ type: "changed", resources: ["memories"] });
  await screen.findByText("Renamed");

  await setOnline(false);
  fireEvent.press(screen.getByText("Renamed"));

  expect(await screen.findByText("New words")).toBeOnTheScreen();
});

test("a queued write that the server rejects is reported on its memory", async () => {
  const expense = buildExpense();
  const { api, setOnline } = await renderMemory({ expenses: [expense] });
  api.routes[`PATCH /expenses/${expense.id}`] = createErrorResponse(409, {
    error: "expenses_settled",
    message: "They are settled.",
  });
  await setOnline(false);
  fireEvent.press(screen.getByText("Car hire"));
  fireEvent.press(screen.getByText("Sam"));
  fireEvent.press(screen.getByText("Save expense"));
  await screen.findByText("You owe Sam €40.00");

  await setOnline(true);

  expect(await screen.findByText("1 thing couldn’t be sent")).toBeOnTheScreen();
});
