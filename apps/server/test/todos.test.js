import { randomUUID } from "node:crypto";
import { DAY_MS, MINUTE_MS } from "@twomorrow/rules";
import { buildWriteHeaders, createCouple } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test } from "vitest";
import { runCleanup } from "../src/jobs.js";

const server = setUpSuiteServer();
let alex, sam, todo, todoPath;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  todo = await alex.post("/todos", { text: " Milk " });
  todoPath = `/todos/${todo.id}`;
  server.clock.advanceBy(60 * MINUTE_MS);
});

async function listTodos() {
  return (await sam.get("/todos")).todos;
}

function buildHeaders({ minutesAgo }) {
  return buildWriteHeaders(server.clock.now() - minutesAgo * MINUTE_MS);
}

describe("editing", () => {
  test("the partner sees a new to-do", async () => {
    expect(await listTodos()).toMatchObject([
      { text: "Milk", done: false, assignee: null },
    ]);
  });

  test("a change reaches the partner's socket as an id only", async () => {
    const socket = await openSocket(server, sam);

    await alex.patch(todoPath, { text: "Oat milk" });

    expect(await socket.waitForEvent("changed")).toEqual({
      type: "changed",
      id: todo.id,
      resources: ["todos"],
    });
    socket.close();
  });

  test("it can be assigned and unassigned", async () => {
    expect(await alex.patch(todoPath, { assignee: sam.id })).toMatchObject({
      assignee: sam.id,
    });
    expect(await alex.patch(todoPath, { assignee: null })).toMatchObject({
      assignee: null,
    });
  });

  test.each([
    ["blank text", { text: " \n" }, "text"],
    ["text over 300 characters", { text: "a".repeat(301) }, "text"],
    [
      "an assignee outside the couple",
      { text: "Eggs", assignee: randomUUID() },
      "assignee",
    ],
  ])("%s is refused", async (_name, body, field) => {
    const expected = { status: 400, body: { field } };

    expect(await alex.request("POST", "/todos", body)).toMatchObject(expected);
    expect(await alex.request("PATCH", todoPath, body)).toMatchObject(expected);
  });

  test("another couple's to-do is not found", async () => {
    const { alex: stranger } = await createCouple(server);

    expect(await stranger.request("DELETE", todoPath)).toMatchObject({
      status: 404,
    });
  });
});

describe("offline edits", () => {
  test("a tick does not erase a rename", async () => {
    await alex.patch(todoPath, { text: "Oat milk" });

    await sam.patch(todoPath, { done: true }, buildHeaders({ minutesAgo: 5 }));

    expect(await listTodos()).toMatchObject([{ text: "Oat milk", done: true }]);
  });

  test("the later rename wins, even if it arrives first", async () => {
    await alex.patch(
      todoPath,
      { text: "Later" },
      buildHeaders({ minutesAgo: 5 }),
    );
    await sam.patch(
      todoPath,
      { text: "Earlier" },
      buildHeaders({ minutesAgo: 9 }),
    );

    expect(await listTodos()).toMatchObject([{ text: "Later" }]);
  });

  test("a clock in the future does not block later edits", async () => {
    await alex.patch(
      todoPath,
      { text: "Fast clock" },
      buildHeaders({ minutesAgo: -600 }),
    );
    server.clock.advanceBy(MINUTE_MS);

    await sam.patch(todoPath, { text: "Later" });

    expect(await listTodos()).toMatchObject([{ text: "Later" }]);
  });
});

describe("a deleted to-do", () => {
  beforeEach(() => alex.delete(todoPath));

  test("stays deleted after a later edit", async () => {
    await sam.patch(todoPath, { done: true });

    expect(await listTodos()).toEqual([]);
  });

  test("stays deleted after its creation is repeated", async () => {
    await alex.post("/todos", { id: todo.id, text: "Milk" });

    expect(await listTodos()).toEqual([]);
  });

  test("comes back on undo, with the partner's edit", async () => {
    await sam.patch(todoPath, { text: "Oat milk" });

    await alex.post(`${todoPath}/restore`);

    expect(await listTodos()).toEqual([{ ...todo, text: "Oat milk" }]);
  });

  test.each([
    [29, 200],
    [30, 404],
  ])("after %i days answers an undo with %i", async (dayCount, status) => {
    server.clock.advanceBy(dayCount * DAY_MS);

    await runCleanup(server.services);

    expect(await alex.request("POST", `${todoPath}/restore`)).toMatchObject({
      status,
    });
  });
});

describe("paging", () => {
  async function createTodos(todoCount, { done }) {
    // One instant for all, so that only the id separates them in the cursor.
    const writtenAt = server.clock.now();
    for (let index = 0; index < todoCount; index += 1) {
      const { id } = await alex.post(
        "/todos",
        { text: "Eggs" },
        buildWriteHeaders(writtenAt),
      );
      if (done)
        await alex.patch(
          `/todos/${id}`,
          { done },
          buildWriteHeaders(writtenAt),
        );
    }
  }

  test("the first page holds every open to-do and 20 done ones", async () => {
    await createTodos(24, { done: false });
    await createTodos(21, { done: true });

    expect((await listTodos()).map(({ done }) => done)).toEqual([
      ...Array(25).fill(false),
      ...Array(20).fill(true),
    ]);
  });

  test("the pages list each to-do once", async () => {
    await createTodos(301, { done: false });
    await createTodos(22, { done: true });

    const pages = [await sam.get("/todos")];
    while (pages.at(-1).nextCursor) {
      pages.push(await sam.get(`/todos?cursor=${pages.at(-1).nextCursor}`));
    }

    expect(pages.map(({ todos }) => todos.length)).toEqual([300, 22, 2]);
    expect(
      new Set(pages.flatMap(({ todos }) => todos.map(({ id }) => id))).size,
    ).toBe(324);
  });
});
