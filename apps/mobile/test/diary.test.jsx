import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { FlatList } from "react-native";
import MemoriesScreen from "#app/memories/MemoriesScreen";
import { MemoryCover } from "#components/Memories/MemoryCover";
import { buildMemory } from "./support/memoryFixtures";
import { renderWithApp } from "./support/render";

// FlatList renders further batches on a timer, which must not fire outside act().
jest.useFakeTimers();

async function renderDiary(memories) {
  const app = await renderWithApp(MemoriesScreen, {
    routes: {
      "GET /memories": { memories, nextCursor: null },
      "GET /memories/summary": { hasUnsettled: false, hasDeleted: false },
    },
    screens: [{ name: "Memory", children: () => null }],
  });
  await screen.findAllByText("The lake");
  return app;
}

function listCyclingIds() {
  return screen
    .UNSAFE_getAllByType(MemoryCover)
    .filter(({ props }) => props.isCycling)
    .map(({ props }) => props.memory.id);
}

// Jest has no layout, so the list cannot work out for itself what is visible.
function reportVisible({ id }) {
  fireEvent(screen.UNSAFE_getByType(FlatList), "viewableItemsChanged", {
    viewableItems: [{ key: id }],
  });
}

test("memories of one day share a heading", async () => {
  await renderDiary([
    buildMemory(),
    buildMemory(),
    buildMemory({ date: "2026-12-31" }),
  ]);

  expect(screen.getAllByText("Saturday 2 January")).toHaveLength(1);
  expect(screen.getByText("Thursday 31 December 2026")).toBeOnTheScreen();
});

test("2,000 memories mount a bounded number of cards", async () => {
  await renderDiary(Array.from({ length: 2000 }, () => buildMemory()));

  expect(screen.getAllByText("The lake").length).toBeLessThan(30);
});

test("only a visible cover cycles", async () => {
  const memories = [buildMemory(), buildMemory()];
  await renderDiary(memories);

  reportVisible(memories[1]);

  expect(listCyclingIds()).toEqual([memories[1].id]);
});

test("covers stop cycling under another screen", async () => {
  const memory = buildMemory();
  const { navigation } = await renderDiary([memory]);
  reportVisible(memory);

  act(() => navigation.navigate("Memory"));

  await waitFor(() => expect(listCyclingIds()).toEqual([]));
});
