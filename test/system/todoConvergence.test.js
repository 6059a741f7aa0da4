import { randomUUID } from "node:crypto";
import {
  applyTodoWrites,
  buildTodoCreation,
  buildTodoDeletion,
  buildTodoRestoration,
  buildTodoUpdate,
} from "@twomorrow/mobile/utils/todoWrites";
import { DAY_MS, MINUTE_MS } from "@twomorrow/rules";
import {
  buildWriteHeaders,
  createCouple,
  TEST_START_TIME,
} from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = setUpSuiteServer();
const OFFLINE_SINCE = Date.parse(TEST_START_TIME) - DAY_MS;

const WRITE_BUILDERS = {
  add: ({ text }) => buildTodoCreation({ id: randomUUID(), text }),
  rename: ({ todo, text }) => todo && buildTodoUpdate(todo, { text }),
  toggle: ({ todo }) => todo && buildTodoUpdate(todo, { done: !todo.done }),
  assign: ({ todo, user }) =>
    todo && buildTodoUpdate(todo, { assignee: todo.assignee ? null : user.id }),
  delete: ({ todo }) => todo && buildTodoDeletion(todo),
  undo: ({ deletedTodo }) => deletedTodo && buildTodoRestoration(deletedTodo),
};

const anyPhoneIndex = fc.nat(1);
const anyEdits = fc.array(
  fc.record({
    phoneIndex: anyPhoneIndex,
    action: fc.constantFrom(...Object.keys(WRITE_BUILDERS)),
    todoIndex: fc.nat(5),
  }),
  { minLength: 6, maxLength: 16 },
);
// Each step sends a phone's next write or, with `replayIndex`, one that it sent before.
const anySchedule = fc.array(
  fc.record({
    phoneIndex: anyPhoneIndex,
    replayIndex: fc.option(fc.nat(15), { freq: 2 }),
  }),
  { minLength: 10, maxLength: 30 },
);

function stampWrite(write, minuteOffset) {
  const headers = buildWriteHeaders(OFFLINE_SINCE + minuteOffset * MINUTE_MS);
  return { ...write, headers, writtenAt: headers["X-Written-At"] };
}

function sendWrite(user, { method, url, body, headers }) {
  return user[method.toLowerCase()](url, body, headers);
}

/** Queues each edit on its phone, against the list that this phone shows. Returns all writes in time order. */
function queueEdits(phones, sharedTodos, edits) {
  return edits.flatMap(({ phoneIndex, action, todoIndex }, index) => {
    const { user, queue } = phones[phoneIndex];
    const todos = applyTodoWrites(sharedTodos, queue);
    const write = WRITE_BUILDERS[action]({
      user,
      text: `Edit ${index}`,
      todo: todos[todoIndex % todos.length],
      deletedTodo: queue.findLast(({ method }) => method === "DELETE")?.meta
        .todo,
    });
    if (!write) return [];
    queue.push(stampWrite(write, index));
    return [queue.at(-1)];
  });
}

async function deliverQueues(phones, schedule) {
  for (const { phoneIndex, replayIndex } of schedule) {
    const { user, queue, sentWrites } = phones[phoneIndex];
    const write =
      replayIndex === null
        ? queue.shift()
        : sentWrites[replayIndex % sentWrites.length];
    if (!write) continue;
    await sendWrite(user, write);
    sentWrites.push(write);
  }
  await Promise.all(
    phones.map(async ({ user, queue }) => {
      for (const write of queue) await sendWrite(user, write);
    }),
  );
}

test("any order and repetition of queued edits gives both phones the list that time order gives", async () => {
  await fc.assert(
    fc.asyncProperty(anyEdits, anySchedule, async (edits, schedule) => {
      const { alex, sam } = await createCouple(server);
      for (const text of ["Milk", "Eggs"]) {
        await sendWrite(alex, stampWrite(WRITE_BUILDERS.add({ text }), -1));
      }
      const { todos: sharedTodos } = await alex.get("/todos");
      const phones = [alex, sam].map((user) => ({
        user,
        queue: [],
        sentWrites: [],
      }));
      const writes = queueEdits(phones, sharedTodos, edits);

      await deliverQueues(phones, schedule);

      const expectedTodos = applyTodoWrites(sharedTodos, writes);
      expect((await alex.get("/todos")).todos).toEqual(expectedTodos);
      expect((await sam.get("/todos")).todos).toEqual(expectedTodos);
    }),
    { numRuns: 40 },
  );
});
