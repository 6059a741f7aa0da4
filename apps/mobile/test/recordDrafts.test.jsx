import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import MemoryEditorScreen from "#app/memories/MemoryEditorScreen";
import MemoryScreen from "#app/memories/MemoryScreen";
import WishEditorScreen from "#app/wishes/WishEditorScreen";
import { screens as memoryScreens } from "../src/app/memories/screens";
import { createErrorResponse } from "./support/apiStub";
import { buildExpense, buildMemory } from "./support/memoryFixtures";
import { pressButton, pressText } from "./support/press";
import { renderWithApp } from "./support/render";
import { rejectWrites } from "./support/storageFaults";

function renderNewMemory() {
  return renderWithApp(MemoryEditorScreen, { screens: memoryScreens });
}

function renderSavedMemory(fields) {
  const memory = buildMemory(fields);
  const path = `/memories/${memory.id}`;
  return renderWithApp(MemoryScreen, {
    params: { id: memory.id },
    routes: { [`GET ${path}`]: memory, [`POST ${path}/expenses`]: {} },
  });
}

async function typeExpense() {
  await pressText("Add expense");
  fireEvent.changeText(screen.getByLabelText("What was it for?"), "Taxi");
  fireEvent.changeText(screen.getByLabelText("Amount"), "12,4");
}

describe("a half-typed expense", () => {
  test.each([
    ["a new memory", renderNewMemory],
    ["a saved memory", renderSavedMemory],
  ])("of %s survives a restart", async (_name, renderMemory) => {
    const { restart } = await renderMemory();
    await typeExpense();

    await restart();
    await pressText("Finish expense");

    expect(screen.getByLabelText("What was it for?")).toHaveDisplayValue(
      "Taxi",
    );
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("12,4");
  });

  test("survives a restart as an edit of a saved expense", async () => {
    const { restart } = await renderSavedMemory({ expenses: [buildExpense()] });
    await pressText("Car hire");
    fireEvent.changeText(screen.getByLabelText("Amount"), "95");

    await restart();
    await pressText("Car hire");

    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("95");
  });

  test("survives a restart after a save that could not be stored", async () => {
    const { services, restart } = await renderNewMemory();
    await typeExpense();
    const restoreWrites = rejectWrites(services.storage);
    await pressText("Save expense");
    await screen.findAllByText(/couldn’t save this/);
    restoreWrites();

    await restart();

    expect(screen.getByText("Finish expense")).toBeOnTheScreen();
  });

  test("is added once when its save is repeated after a storage error", async () => {
    const { services } = await renderNewMemory();
    await typeExpense();
    const restoreWrites = rejectWrites(services.storage);
    await pressText("Save expense");
    await screen.findAllByText(/couldn’t save this/);
    restoreWrites();

    await pressText("Save expense");

    await screen.findByText("Add expense");
    expect(screen.getAllByText("Taxi").length).toBe(1);
  });

  test("is cleared by saving it", async () => {
    await renderSavedMemory();
    await typeExpense();

    await pressText("Save expense");

    expect(await screen.findByText("Add expense")).toBeOnTheScreen();
  });

  test("is cleared by discarding it", async () => {
    await renderSavedMemory();
    await typeExpense();

    await pressButton("Close");
    await pressText("Discard");

    expect(await screen.findByText("Add expense")).toBeOnTheScreen();
  });

  test("moves from a new memory to the saved one", async () => {
    const { navigation, restart, setOnline } = await renderNewMemory();
    fireEvent.changeText(screen.getByLabelText("Title"), "The lake");
    await typeExpense();
    await restart();
    await setOnline(false);

    await pressText("Save memory");
    await screen.findByLabelText("Edit memory");

    expect(screen.getByText("Finish expense")).toBeOnTheScreen();
    act(() => navigation.navigate("MemoryEditor"));
    expect(await screen.findByText("Add expense")).toBeOnTheScreen();
  });
});

describe("a record editor", () => {
  async function typeWish() {
    const app = await renderWithApp(WishEditorScreen, {
      routes: { "POST /wishes": {} },
    });
    fireEvent.changeText(screen.getByLabelText("Wish"), "A kite");
    await screen.findByText("Discard changes");
    return app;
  }

  test("says that going back keeps the draft", async () => {
    await typeWish();

    await pressButton("Back");

    expect(await screen.findByText("Kept as a draft")).toBeOnTheScreen();
  });

  test("does not mention a draft after a save", async () => {
    const { navigation } = await typeWish();

    await pressButton("Save wish");

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe("Tabs"));
    expect(screen.queryByText("Kept as a draft")).toBeNull();
  });

  test("restores no draft of a save that still awaited its response", async () => {
    const { api, restart } = await typeWish();
    api.routes["POST /wishes"] = () => new Promise(() => {});
    await pressButton("Save wish");
    await waitFor(() =>
      expect(api.listRequests("POST /wishes")).toHaveLength(1),
    );

    await restart();

    expect(screen.getByLabelText("Wish")).toHaveDisplayValue("");
  });

  test("restores the draft of a refused save", async () => {
    const { api, restart } = await typeWish();
    api.routes["POST /wishes"] = createErrorResponse(409);
    await pressButton("Save wish");
    await screen.findByText("That didn’t work.");

    await restart();

    expect(screen.getByLabelText("Wish")).toHaveDisplayValue("A kite");
  });

  test("restores the draft of a save that could not be stored", async () => {
    const { services, restart } = await typeWish();
    const restoreWrites = rejectWrites(services.storage);
    await pressButton("Save wish");
    await screen.findAllByText(/couldn’t save this/);
    restoreWrites();

    await restart();

    expect(screen.getByLabelText("Wish")).toHaveDisplayValue("A kite");
  });

  test("starts over from a restored draft", async () => {
    const { restart } = await typeWish();
    await restart();

    await pressText("Start over");
    await pressText("Discard");

    expect(await screen.findByLabelText("Wish")).toHaveDisplayValue("");
  });
});
