import sql from "sql-template-tag";
import { presentDeposit } from "#api/goals/deposits";
import { buildGoalsQuery, presentGoal } from "#api/goals/goals";
import { presentOwnFields } from "#utils/ownFields";

export async function exportGoals(db, viewer, { ownOnly }) {
  function presentRows(rows, presentRow) {
    return ownOnly
      ? presentOwnFields(viewer, rows, presentRow)
      : rows.map(presentRow);
  }

  const goalRows = await db.query(
    sql`${buildGoalsQuery(viewer)} ORDER BY created_at, id`,
  );
  const depositRows = await db.query(sql`
    SELECT deposits.*, currency FROM deposits JOIN goals ON goals.id = goal_id
    WHERE deposits.couple_id = ${viewer.couple.id}
    ORDER BY date, deposits.created_at`);
  return {
    goals: presentRows(goalRows, (row) => {
      const { id, title, targetCents, currency } = presentGoal(viewer, row);
      return { id, title, targetCents, currency };
    }),
    deposits: presentRows(depositRows, (row) => ({
      ...presentDeposit(viewer, row),
      currency: row.currency,
    })),
  };
}
