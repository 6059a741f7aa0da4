import { getShortfallError } from "@twomorrow/rules";
import sql, { empty } from "sql-template-tag";
import { refreshGoal } from "#api/goals/goals";
import { createConflictError } from "#utils/errors";
import { assertCoupleMember } from "#utils/members";
import { buildPage, PAGE_SIZE } from "#utils/paging";
import {
  deleteRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from "#utils/records";
import { getLocalDate } from "#utils/timeZones";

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
  const afterCursor = cursor
    ? sql`AND (date, created_at, id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`
    : empty;
  const { rows, nextCursor } = buildPage(
    await db.query(sql`
      SELECT * FROM deposits WHERE goal_id = ${goalId} ${afterCursor}
      ORDER BY date DESC, created_at DESC, id DESC
      LIMIT ${PAGE_SIZE + 1}`),
    ({ date, createdAt, id }) => ({ date, createdAt, id }),
  );
  return {
    deposits: rows.map((row) => presentDeposit(viewer, row)),
    nextCursor,
  };
}

function buildColumns(viewer, { id, cents, userId, date, note }) {
  assertCoupleMember(viewer, userId, "userId");
  return { id, cents, userId, date, note: viewer.sealer.seal(note) };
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
