import { todoChangesSchema, todoSchema } from "@twomorrow/rules";
import { Hono } from "hono";
import { listTodos } from "#api/todos/todoList";
import {
  createTodo,
  deleteTodo,
  restoreTodo,
  updateTodo,
} from "#api/todos/todos";
import {
  createRecordWriteHandler,
  createWriteHandler,
} from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";

export const todoRoutes = new Hono()
  .get("/todos", requireCouple, async (c) => {
    const cursor = c.req.query("cursor");
    return c.json(await listTodos(c.var.db, c.var.viewer, cursor));
  })
  .post("/todos", requireCouple, createWriteHandler(createTodo, todoSchema))
  .patch(
    "/todos/:id",
    requireCouple,
    createRecordWriteHandler(updateTodo, todoChangesSchema),
  )
  .delete("/todos/:id", requireCouple, createRecordWriteHandler(deleteTodo))
  .post(
    "/todos/:id/restore",
    requireCouple,
    createRecordWriteHandler(restoreTodo),
  );
