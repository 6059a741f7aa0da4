import {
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
import {
  createRecordWriteHandler,
  createWriteHandler,
} from "#utils/coupleWrites";
import { requireCouple } from "#utils/guards";
import { readIdParam } from "#utils/request";

export const goalRoutes = new Hono()
  .get("/goals", requireCouple, async (c) => {
    const cursor = c.req.query("cursor");
    return c.json(await listGoals(c.var.db, c.var.viewer, cursor));
  })
  .post("/goals", requireCouple, createWriteHandler(createGoal, goalSchema))
  .get("/goals/:id", requireCouple, async (c) =>
    c.json(await getGoal(c.var.db, c.var.viewer, readIdParam(c))),
  )
  .patch(
    "/goals/:id",
    requireCouple,
    createRecordWriteHandler(updateGoal, goalChangesSchema),
  )
  .delete("/goals/:id", requireCouple, createRecordWriteHandler(deleteGoal))
  .put(
    "/goals/:id/celebrated",
    requireCouple,
    createRecordWriteHandler(markGoalCelebrated),
  )
  .get("/goals/:id/deposits", requireCouple, async (c) => {
    const cursor = c.req.query("cursor");
    return c.json(
      await listDeposits(c.var.db, c.var.viewer, readIdParam(c), cursor),
    );
  })
  .post(
    "/goals/:id/deposits",
    requireCouple,
    createRecordWriteHandler(createDeposit, depositSchema),
  )
  .patch(
    "/deposits/:id",
    requireCouple,
    createRecordWriteHandler(updateDeposit, depositChangesSchema),
  )
  .delete(
    "/deposits/:id",
    requireCouple,
    createRecordWriteHandler(deleteDeposit),
  );
