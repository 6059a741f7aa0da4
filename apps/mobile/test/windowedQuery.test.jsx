import { act, waitFor } from "@testing-library/react-native";
import { useWindowedQuery } from "#hooks/useWindowedQuery";
import { renderWithApp } from "./support/render";

const PAGE_SIZE = 2;
const PAGE_COUNT = 10;

/** Loads every page of the notes 0, 10, 20 and so on, which the stub pages by id. */
async function renderLoadedList() {
  const notes = Array.from({ length: PAGE_SIZE * PAGE_COUNT }, (_, index) => ({
    id: 10 * index,
  }));
  let query;

  function getPage({ params: { cursor } }) {
    const remainingNotes = notes.filter(
      ({ id }) => cursor === null || id > Number(cursor),
    );
    const page = remainingNotes.slice(0, PAGE_SIZE);
    const hasMore = remainingNotes.length > PAGE_SIZE;
    return { notes: page, nextCursor: hasMore ? String(page.at(-1).id) : null };
  }

  function NoteList() {
    query = useWindowedQuery({
      queryKey: ["notes"],
      url: "/notes",
      field: "notes",
    });
    return null;
  }

  const { api, emitEvent } = await renderWithApp(<NoteList />, {
    routes: { "GET /notes": getPage },
  });

  async function waitUntilIdle() {
    // The query notifies its observers in a timer.
    await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
    await waitFor(() => expect(query.fetchStatus).toBe("idle"));
  }

  async function loadRemainingPages() {
    await waitUntilIdle();
    while (query.hasNextPage) {
      await act(query.loadMore);
      await waitUntilIdle();
    }
  }

  async function scrollTo(id) {
    await act(async () => query.setVisibleItem({ id }));
    await waitUntilIdle();
  }

  /** Resolves to the number of requests that the event causes. */
  async function emitChange() {
    const previousCount = api.listRequests("GET /notes").length;
    await emitEvent({ type: "changed", resources: ["notes"] });
    await waitUntilIdle();
    return api.listRequests("GET /notes").length - previousCount;
  }

  await loadRemainingPages();
  return {
    notes,
    scrollTo,
    emitChange,
    loadRemainingPages,
    listItems: () => query.items,
  };
}

test("a change refetches the first page and three around the visible item", async () => {
  const { scrollTo, emitChange } = await renderLoadedList();
  await scrollTo(140);
  expect(await emitChange()).toBe(4);
});

test("a change refetches every page of a list that reports no position", async () => {
  const { emitChange } = await renderLoadedList();
  expect(await emitChange()).toBe(PAGE_COUNT);
});

test("a change of the visible item shows, and no page is dropped", async () => {
  const { notes, scrollTo, emitChange, listItems } = await renderLoadedList();
  await scrollTo(140);
  notes[14].text = "Edited";
  await emitChange();
  expect(listItems()).toEqual(notes);
});

test("a change of a distant item shows when it is scrolled to", async () => {
  const { notes, scrollTo, emitChange, listItems } = await renderLoadedList();
  await scrollTo(0);
  notes[14].text = "Edited";
  await emitChange();
  await scrollTo(140);
  expect(listItems()).toEqual(notes);
});

test("an item that moves up from an outdated page is listed once", async () => {
  const { notes, scrollTo, emitChange, listItems } = await renderLoadedList();
  await scrollTo(0);
  notes.shift();
  await emitChange();
  expect(listItems()).toEqual(notes);
});

test("scrolling through the list after an insertion skips no item", async () => {
  const list = await renderLoadedList();
  await list.scrollTo(0);
  list.notes.splice(1, 0, { id: 5 });
  await list.emitChange();
  for (const { id } of list.notes) await list.scrollTo(id);
  await list.loadRemainingPages();
  expect(list.listItems()).toEqual(list.notes);
});
