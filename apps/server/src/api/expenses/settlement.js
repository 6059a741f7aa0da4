import { computeBalances } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { DIARY_VIEWS } from "#api/memories/diary";
import { createConflictError } from "#utils/errors";
import { publishToCouple } from "#utils/events";
import { getRecord } from "#utils/records";

export async function settleMemory(tx, viewer, id, { expensesVersion }) {
  const memory = await getRecord(tx, viewer, "memories", id);
  if (memory.expensesVersion !== expensesVersion) {
    throw createConflictError(
      "expenses_changed",
      "The expenses have just changed. Check the new balance, then try again.",
    );
  }
  if (memory.expenseCount === 0) {
    throw createConflictError("no_expenses", "There’s nothing to settle yet.");
  }
  await tx.query(sql`UPDATE memories SET settled = true WHERE id = ${id}`);
  await publishToCouple(tx, viewer, { id, resources: ["memories"] });
}

/** Adds up the balances of all unsettled memories, so that the result equals the sum of their cards. */
export async function listOpenBalances(db, viewer) {
  const rows = await db.query(sql`
    SELECT ARRAY(
      SELECT json_build_object('amountCents', amount_cents, 'currency', currency, 'payerId', payer_id)
      FROM expenses WHERE memory_id = memories.id
    ) AS expenses
    FROM memories WHERE couple_id = ${viewer.couple.id} AND ${DIARY_VIEWS.unsettled}`);

  const centsByCurrency = new Map();
  for (const { expenses } of rows) {
    for (const balance of computeBalances(expenses, viewer.user.id)) {
      const sum = centsByCurrency.get(balance.currency) ?? 0;
      centsByCurrency.set(balance.currency, sum + balance.balanceCents);
    }
  }
  return [...centsByCurrency.keys()].sort().map((currency) => ({
    currency,
    balanceCents: centsByCurrency.get(currency),
  }));
}
