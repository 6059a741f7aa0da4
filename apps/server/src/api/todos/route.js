import {
  createBooleanField,
  createIdField,
  createInstantField,
  todoChangesSchema,
  todoSchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import { listTodos } from "#api/todos/todoList";
import {
  createTodo,
  deleteTodo,
  restoreTodo,
  updateTodo,
} from "#api/todos/todos";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readCursor } from "#utils/paging";
import { readBody, readIdParam } from "#utils/request";

const CURSOR_FIELDS = {
  done: createBooleanField().required(),
  sortedAt: createInstantField().required(),
  id: createIdField().required(),
};

export const todoRoutes = new Hono()
  .get("/todos", requireCouple, async (c) => {
    const cursor = readCursor(c, CURSOR_FIELDS);
    return c.json(await listTodos(c.var.db, c.var.viewer, cursor));
  })
  .post("/todos", requireCouple, async (c) => {
    const input = await readBody(c, todoSchema);
    return respondToWrite(c, (tx, viewer) => createTodo(tx, viewer, input));
  })
  .patch("/todos/:id", requireCouple, async (c) => {
    const id = readIdParam(c);
    const changes = await readBody(c, todoChangesSchema);
    return respondToWrite(c, (tx, viewer) =>
      updateTodo(tx, viewer, id, changes),
    );
  })
  .delete("/todos/:id", requireCouple, (c) => {
    const id = readIdParam(c);
    return respondToWrite(c, (tx, viewer) => deleteTodo(tx, viewer, id));
  })
  .post("/todos/:id/restore", requireCouple, (c) => {
    const id = readIdParam(c);
    return respondToWrite(c, (tx, viewer) => restoreTodo(tx, viewer, id));
  });
