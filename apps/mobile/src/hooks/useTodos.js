import { useMemo } from "react";
import { useOutbox } from "#hooks/useOutbox";
import { usePagedQuery } from "#hooks/usePagedQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { createId } from "#utils/createId";
import { showUndoToast } from "#utils/toasts";
import {
  applyTodoWrites,
  buildTodoCreation,
  buildTodoDeletion,
  buildTodoRestoration,
  buildTodoUpdate,
  TODO_WRITE_KIND,
} from "#utils/todoWrites";

export function useTodoQuery() {
  return usePagedQuery({ queryKey: ["todos"], url: "/todos", field: "todos" });
}

/** The loaded to-dos with pending writes applied. */
export function useTodos() {
  const query = useTodoQuery();
  const writes = usePendingWrites(TODO_WRITE_KIND);
  const todos = useMemo(
    () => applyTodoWrites(query.items, writes),
    [query.items, writes],
  );
  return { query, todos };
}

export function useTodoActions() {
  const { enqueue } = useOutbox();
  return {
    addTodo: (text) => enqueue(buildTodoCreation({ id: createId(), text })),
    updateTodo: (todo, changes) => enqueue(buildTodoUpdate(todo, changes)),
    deleteTodo(todo) {
      enqueue(buildTodoDeletion(todo));
      showUndoToast("To-do deleted", () => enqueue(buildTodoRestoration(todo)));
    },
  };
}
