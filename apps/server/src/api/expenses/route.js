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
import { createRecordWriteHandler } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";

export const expenseRoutes = new Hono()
  .get("/balances", requireCouple, async (c) => {
    return c.json({ balances: await listOpenBalances(c.var.db, c.var.viewer) });
  })
  .post(
    "/memories/:id/expenses",
    requireCouple,
    createRecordWriteHandler(createExpense, expenseSchema),
  )
  .put(
    "/memories/:id/settlement",
    requireCouple,
    createRecordWriteHandler(settleMemory, settlementSchema),
  )
  .patch(
    "/expenses/:id",
    requireCouple,
    createRecordWriteHandler(updateExpense, expenseChangesSchema),
  )
  .delete(
    "/expenses/:id",
    requireCouple,
    createRecordWriteHandler(deleteExpense),
  );
