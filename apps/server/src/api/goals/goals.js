import {
  createBooleanField,
  createIdField,
  createInstantField,
} from "@twomorrow/rules";
import sql from "sql-template-tag";
import { createConflictError, createNotFoundError } from "#utils/errors";
import { publishToCouple, publishToUsers } from "#utils/events";
import { queryPage } from "#utils/paging";
import {
  deleteRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from "#utils/records";

const SORT_KEY = {
  isOpen: createBooleanField(),
  createdAt: createInstantField(),
  id: createIdField(),
};

export function buildGoalsQuery(viewer) {
  return sql`
    SELECT *, NOT reached AS is_open, (
      SELECT json_agg(json_build_object(
        'userId', user_id, 'savedCents', saved_cents, 'celebrated', celebrated))
      FROM goal_members WHERE goal_id = goals.id
    ) AS members
    FROM goals WHERE couple_id = ${viewer.couple.id}`;
}

export function presentGoal(viewer, row) {
  const members = row.members ?? [];
  const ownMember = members.find(({ userId }) => userId === viewer.user.id);
  return {
    id: row.id,
    title: viewer.sealer.unseal(row.title),
    targetCents: row.targetCents,
    currency: row.currency,
    savedCents: members.reduce((sum, { savedCents }) => sum + savedCents, 0),
    savedCentsByUser: Object.fromEntries(
      members.map(({ userId, savedCents }) => [userId, savedCents]),
    ),
    reached: row.reached,
    celebrated: ownMember?.celebrated ?? false,
  };
}

/** Open goals come before reached ones, each newest first. */
export async function listGoals(db, viewer, cursor) {
  const { rows, nextCursor } = await queryPage(db, buildGoalsQuery(viewer), {
    sortKey: SORT_KEY,
    cursor,
  });
  return { goals: rows.map((row) => presentGoal(viewer, row)), nextCursor };
}

export async function getGoal(db, viewer, id) {
  const row = await db.queryRow(sql`${buildGoalsQuery(viewer)} AND id = ${id}`);
  if (!row) throw createNotFoundError();
  return presentGoal(viewer, row);
}

/** Stores the goal's sums and state after a write, announces the change and returns the goal. */
export async function refreshGoal(tx, viewer, id) {
  await tx.query(sql`
    WITH goal AS (
      UPDATE goals
      SET reached = target_cents <= (SELECT coalesce(sum(cents), 0) FROM deposits WHERE goal_id = ${id})
      WHERE id = ${id}
      RETURNING reached
    )
    INSERT INTO goal_members (goal_id, user_id, saved_cents)
    SELECT ${id}, users.id, coalesce(sum(cents), 0)
    FROM users LEFT JOIN deposits ON deposits.user_id = users.id AND goal_id = ${id}
    WHERE users.couple_id = ${viewer.couple.id}
    GROUP BY users.id
    ON CONFLICT (goal_id, user_id) DO UPDATE
    SET saved_cents = excluded.saved_cents,
      celebrated = goal_members.celebrated AND (SELECT reached FROM goal)`);
  await publishToCouple(tx, viewer, { id, resources: ["goals"] });
  return getGoal(tx, viewer, id);
}

export async function createGoal(tx, viewer, input) {
  const { id } = await insertRecord(tx, viewer, "goals", input);
  return refreshGoal(tx, viewer, id);
}

async function assertNoDeposits(tx, goalId) {
  const deposit = await tx.queryRow(
    sql`SELECT id FROM deposits WHERE goal_id = ${goalId} LIMIT 1`,
  );
  if (deposit) {
    const message = "The currency can’t change once money has gone in.";
    throw createConflictError("currency_locked", message, "currency");
  }
}

export async function updateGoal(tx, viewer, id, changes) {
  const { currency } = await getRecord(tx, viewer, "goals", id);
  if (changes.currency && changes.currency !== currency)
    await assertNoDeposits(tx, id);
  await updateRecord(tx, viewer, "goals", id, changes);
  return refreshGoal(tx, viewer, id);
}

export async function deleteGoal(tx, viewer, id) {
  await deleteRecord(tx, viewer, "goals", id);
  await publishToCouple(tx, viewer, { id, resources: ["goals"] });
}

export async function markGoalCelebrated(tx, viewer, id) {
  const { reached } = await getRecord(tx, viewer, "goals", id);
  await tx.query(sql`
    UPDATE goal_members SET celebrated = ${reached}
    WHERE goal_id = ${id} AND user_id = ${viewer.user.id}`);
  await publishToUsers(tx, [viewer.user.id], { id, resources: ["goals"] });
}
