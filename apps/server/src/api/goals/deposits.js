import {
  createDateField,
  createIdField,
  createInstantField,
  getShortfallError,
} from "@twomorrow/rules";
import sql from "sql-template-tag";
import { refreshGoal } from "#api/goals/goals";
import { createConflictError } from "#utils/errors";
import { assertCoupleMember } from "#utils/members";
import { queryPage } from "#utils/paging";
import {
  deleteRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from "#utils/records";
import { getLocalDate } from "#utils/timeZones";

const SORT_KEY = {
  date: createDateField(),
  createdAt: createInstantField(),
  id: createIdField(),
};

export function presentDeposit({ sealer }, row) {
  const { id, goalId, userId, cents, date } = row;
  return {
    id,
    goalId,
    userId,
    cents,
    date,
    note: sealer.unseal(row.note) ?? "",
  };
}

export async function listDeposits(db, viewer, goalId, cursor) {
  await getRecord(db, viewer, "goals", goalId);
  const { rows, nextCursor } = await queryPage(
    db,
    sql`SELECT * FROM deposits WHERE goal_id = ${goalId}`,
    { sortKey: SORT_KEY, cursor },
  );
  return {
    deposits: rows.map((row) => presentDeposit(viewer, row)),
    nextCursor,
  };
}

function buildColumns(viewer, { id, cents, userId, date, note }) {
  assertCoupleMember(viewer, userId, "userId");
  return { id, cents, userId, date, note };
}

/** Updates the goal of a written `row`. A refusal here rolls the write back. */
async function completeDepositWrite(tx, viewer, row) {
  const goal = await refreshGoal(tx, viewer, row.goalId);
  const message = getShortfallError(goal);
  if (message) {
    throw createConflictError("insufficient_savings", message, "cents");
  }
  return { ...presentDeposit(viewer, row), goal };
}

export async function createDeposit(tx, viewer, goalId, input) {
  const { currency } = await getRecord(tx, viewer, "goals", goalId);
  if (input.currency && input.currency !== currency) {
    const message = `This goal is now in ${currency}. Enter the amount again.`;
    throw createConflictError("currency_changed", message, "cents");
  }
  const defaults = {
    userId: viewer.user.id,
    date: getLocalDate(viewer.writtenAt, viewer.user.tz),
  };
  const columns = {
    goalId,
    ...buildColumns(viewer, { ...defaults, ...input }),
  };
  return completeDepositWrite(
    tx,
    viewer,
    await insertRecord(tx, viewer, "deposits", columns),
  );
}

export async function updateDeposit(tx, viewer, id, changes) {
  const row = await updateRecord(
    tx,
    viewer,
    "deposits",
    id,
    buildColumns(viewer, changes),
  );
  return completeDepositWrite(tx, viewer, row);
}

export async function deleteDeposit(tx, viewer, id) {
  await completeDepositWrite(
    tx,
    viewer,
    await deleteRecord(tx, viewer, "deposits", id),
  );
}
