import {
  expenseChangesSchema,
  expenseSchema,
  settlementSchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import {
  createExpense,
  deleteExpense,
  updateExpense,
} from "#api/expenses/expenses";
import { listOpenBalances, settleMemory } from "#api/expenses/settlement";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readBody, readIdParam } from "#utils/request";

/** Returns a handler that calls `applyWrite(tx, viewer, id, body)`. */
function createWriteHandler(schema, applyWrite) {
  return async (c) => {
    const id = readIdParam(c);
    const body = await readBody(c, schema);
    return respondToWrite(c, (tx, viewer) => applyWrite(tx, viewer, id, body));
  };
}

export const expenseRoutes = new Hono()
  .get("/balances", requireCouple, async (c) => {
    return c.json({ balances: await listOpenBalances(c.var.db, c.var.viewer) });
  })
  .post(
    "/memories/:id/expenses",
    requireCouple,
    createWriteHandler(expenseSchema, createExpense),
  )
  .put(
    "/memories/:id/settlement",
    requireCouple,
    createWriteHandler(settlementSchema, settleMemory),
  )
  .patch(
    "/expenses/:id",
    requireCouple,
    createWriteHandler(expenseChangesSchema, updateExpense),
  )
  .delete("/expenses/:id", requireCouple, (c) => {
    const id = readIdParam(c);
    return respondToWrite(c, (tx, viewer) => deleteExpense(tx, viewer, id));
  });
