import { EXPENSE_LIMIT_MESSAGE, MAX_EXPENSE_COUNT } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { presentExpense } from "#api/memories/presentMemories";
import { createConflictError } from "#utils/errors";
import { publishToCouple } from "#utils/events";
import { assertCoupleMember } from "#utils/members";
import {
  deleteRecord,
  findRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from "#utils/records";

/** Follows every expense write. Throwing here rolls that write back. */
async function registerExpenseChange(tx, viewer, memoryId) {
  const memory = await tx.queryRow(sql`
    UPDATE memories SET expenses_version = expenses_version + 1,
      expense_count = (SELECT count(*) FROM expenses WHERE memory_id = memories.id)
    WHERE id = ${memoryId}
    RETURNING settled, expense_count`);
  if (memory.settled) {
    const message = "These expenses are settled, so they can’t be changed.";
    throw createConflictError("expenses_settled", message);
  }
  if (memory.expenseCount > MAX_EXPENSE_COUNT) {
    throw createConflictError("expense_limit", EXPENSE_LIMIT_MESSAGE);
  }
  await publishToCouple(tx, viewer, { id: memoryId, resources: ["memories"] });
}

export async function createExpense(tx, viewer, memoryId, input) {
  await getRecord(tx, viewer, "memories", memoryId);
  assertCoupleMember(viewer, input.payerId, "payerId");
  // A repeated create is no change, so it neither outdates a screen nor fails once settled.
  const storedRow = await findRecord(tx, viewer, "expenses", input.id);
  if (storedRow?.memoryId === memoryId)
    return presentExpense(viewer, storedRow);
  if (storedRow) {
    throw createConflictError("id_in_use", "id names another expense.", "id");
  }

  const row = await insertRecord(tx, viewer, "expenses", {
    ...input,
    memoryId,
  });
  await registerExpenseChange(tx, viewer, memoryId);
  return presentExpense(viewer, row);
}

export async function updateExpense(tx, viewer, id, changes) {
  assertCoupleMember(viewer, changes.payerId, "payerId");
  const row = await updateRecord(tx, viewer, "expenses", id, changes);
  await registerExpenseChange(tx, viewer, row.memoryId);
  return presentExpense(viewer, row);
}

export async function deleteExpense(tx, viewer, id) {
  const row = await deleteRecord(tx, viewer, "expenses", id);
  await registerExpenseChange(tx, viewer, row.memoryId);
}
