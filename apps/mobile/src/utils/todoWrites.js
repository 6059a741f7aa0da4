export const TODO_WRITE_KIND = "todo";

// `meta.todo` stands in for a to-do that the cached list lacks; `meta.changes` is laid over it.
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
  return buildWrite(todo, { deleted: undefined }, { method: "POST", url });
}

function applyWrite(cachedTodo, { meta, writtenAt }) {
  const todo = cachedTodo ?? { createdAt: writtenAt, ...meta.todo };
  const { done } = meta.changes;
  return {
    ...todo,
    ...meta.changes,
    ...(done !== undefined && { doneAt: done ? writtenAt : null }),
  };
}

// The server's order: open before done, then newest first.
function compareTodos(first, second) {
  if (first.done !== second.done) return first.done ? 1 : -1;
  const getSortKey = (todo) => `${todo.doneAt ?? todo.createdAt} ${todo.id}`;
  return getSortKey(first) < getSortKey(second) ? 1 : -1;
}

/** Returns `todos` as they will be after `writes`, some of which they may reflect already. */
export function applyTodoWrites(todos, writes) {
  const todosById = new Map(todos.map((todo) => [todo.id, todo]));
  for (const write of writes) {
    const id = write.recordKey;
    todosById.set(id, applyWrite(todosById.get(id), write));
  }
  return [...todosById.values()]
    .filter((todo) => !todo.deleted)
    .sort(compareTodos);
}
