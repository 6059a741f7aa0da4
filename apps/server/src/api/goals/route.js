import {
  createBooleanField,
  createDateField,
  createIdField,
  createInstantField,
  depositChangesSchema,
  depositSchema,
  goalChangesSchema,
  goalSchema,
} from "@twomorrow/rules";
import { Hono } from "hono";
import {
  createDeposit,
  deleteDeposit,
  listDeposits,
  updateDeposit,
} from "#api/goals/deposits";
import {
  createGoal,
  deleteGoal,
  getGoal,
  listGoals,
  markGoalCelebrated,
  updateGoal,
} from "#api/goals/goals";
import { respondToWrite } from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readCursor } from "#utils/paging";
import { readBody, readIdParam } from "#utils/request";

const TIE_BREAK_FIELDS = {
  createdAt: createInstantField().required(),
  id: createIdField().required(),
};
const GOAL_CURSOR_FIELDS = {
  reached: createBooleanField().required(),
  ...TIE_BREAK_FIELDS,
};
const DEPOSIT_CURSOR_FIELDS = {
  date: createDateField().required(),
  ...TIE_BREAK_FIELDS,
};

/** A handler that calls `applyWrite(tx, viewer, id, input)`; the body is read only if `schema` is given. */
function createWriteHandler(applyWrite, schema) {
  return async (c) => {
    const id = readIdParam(c);
    const input = schema && (await readBody(c, schema));
    return respondToWrite(c, (tx, viewer) => applyWrite(tx, viewer, id, input));
  };
}

export const goalRoutes = new Hono()
  .get("/goals", requireCouple, async (c) => {
    const cursor = readCursor(c, GOAL_CURSOR_FIELDS);
    return c.json(await listGoals(c.var.db, c.var.viewer, cursor));
  })
  .post("/goals", requireCouple, async (c) => {
    const input = await readBody(c, goalSchema);
    return respondToWrite(c, (tx, viewer) => createGoal(tx, viewer, input));
  })
  .get("/goals/:id", requireCouple, async (c) =>
    c.json(await getGoal(c.var.db, c.var.viewer, readIdParam(c))),
  )
  .patch(
    "/goals/:id",
    requireCouple,
    createWriteHandler(updateGoal, goalChangesSchema),
  )
  .delete("/goals/:id", requireCouple, createWriteHandler(deleteGoal))
  .put(
    "/goals/:id/celebrated",
    requireCouple,
    createWriteHandler(markGoalCelebrated),
  )
  .get("/goals/:id/deposits", requireCouple, async (c) => {
    const cursor = readCursor(c, DEPOSIT_CURSOR_FIELDS);
    return c.json(
      await listDeposits(c.var.db, c.var.viewer, readIdParam(c), cursor),
    );
  })
  .post(
    "/goals/:id/deposits",
    requireCouple,
    createWriteHandler(createDeposit, depositSchema),
  )
  .patch(
    "/deposits/:id",
    requireCouple,
    createWriteHandler(updateDeposit, depositChangesSchema),
  )
  .delete("/deposits/:id", requireCouple, createWriteHandler(deleteDeposit));
