import { appendIfAbsent, sortDescending, updateById } from "#utils/recordLists";

export const TODO_WRITE_KIND = "todo";

// The overlay applies `meta.changes` to the cached to-do, or to `meta.todo` if none is cached.
function buildWrite(todo, changes, request) {
  return {
    kind: TODO_WRITE_KIND,
    label: "To-do",
    text: changes.text ?? todo.text,
    resources: ["todos"],
    recordKey: todo.id,
    url: `/todos/${todo.id}`,
    meta: { todo, changes },
    ...request,
  };
}

export function buildTodoCreation({ id, text }) {
  const todo = { id, text, assignee: null, done: false, doneAt: null };
  const request = { method: "POST", url: "/todos", body: { id, text } };
  return { ...buildWrite(todo, {}, request), isCreate: true };
}

export function buildTodoUpdate(todo, changes) {
  return buildWrite(todo, changes, { method: "PATCH", body: changes });
}

export function buildTodoDeletion(todo) {
  return buildWrite(todo, { deleted: true }, { method: "DELETE" });
}

export function buildTodoRestoration(todo) {
  const url = `/todos/${todo.id}/restore`;
  return buildWrite(todo, { deleted: false }, { method: "POST", url });
}

function applyTodoWrite(todos, { recordKey, meta, writtenAt }) {
  const { todo, changes } = meta;
  return updateById(
    appendIfAbsent(todos, { createdAt: writtenAt, ...todo }),
    recordKey,
    {
      ...changes,
      ...("done" in changes && { doneAt: changes.done ? writtenAt : null }),
    },
  );
}

// A deleted to-do is only marked until all writes are applied, because a later one can restore it.
function applyDeletion(todo) {
  if (!("deleted" in todo)) return [todo];
  const { deleted, ...restoredTodo } = todo;
  return deleted ? [] : [restoredTodo];
}

// The server's order: open before done, then newest first.
function getSortKey({ done, doneAt, createdAt, id }) {
  return `${done ? 0 : 1} ${doneAt ?? createdAt} ${id}`;
}

/** Returns `todos` as they will be after `writes`, some of which they may reflect already. */
export function applyTodoWrites(todos, writes) {
  const remainingTodos = writes
    .reduce(applyTodoWrite, todos)
    .flatMap(applyDeletion);
  return sortDescending(remainingTodos, getSortKey);
}
