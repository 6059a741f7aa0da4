import sql from "sql-template-tag";
import { presentDeposit } from "#api/goals/deposits";
import { buildGoalsQuery, presentGoal } from "#api/goals/goals";
import { presentExportRows } from "#utils/exportRows";

export async function exportGoals(db, viewer, options) {
  function presentGoalRow(row) {
    const { id, title, targetCents, currency } = presentGoal(viewer, row);
    return { id, title, targetCents, currency };
  }

  function presentDepositRow(row) {
    return { ...presentDeposit(viewer, row), currency: row.currency };
  }

  const goalRows = await db.query(
    sql`${buildGoalsQuery(viewer)} ORDER BY created_at, id`,
  );
  const depositRows = await db.query(sql`
    SELECT deposits.*, currency FROM deposits JOIN goals ON goals.id = goal_id
    WHERE deposits.couple_id = ${viewer.couple.id}
    ORDER BY date, deposits.created_at`);
  return {
    goals: presentExportRows(viewer, goalRows, presentGoalRow, options),
    deposits: presentExportRows(
      viewer,
      depositRows,
      presentDepositRow,
      options,
    ),
  };
}
