import {
  createBooleanField,
  createIdField,
  createInstantField,
} from "@twomorrow/rules";
import sql from "sql-template-tag";
import { createConflictError } from "#utils/errors";
import { publishToCouple } from "#utils/events";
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

export function presentWish({ sealer }, row) {
  return {
    id: row.id,
    ownerId: row.authorId,
    title: sealer.unseal(row.title),
    note: sealer.unseal(row.note) ?? "",
    url: sealer.unseal(row.url),
    fulfilled: row.fulfilled,
    createdAt: row.createdAt,
  };
}

async function assertOwnWish(tx, viewer, id) {
  const { authorId } = await getRecord(tx, viewer, "wishes", id);
  if (authorId !== viewer.user.id) {
    throw createConflictError(
      "not_your_wish",
      "Only the person who made this wish can change it.",
    );
  }
}

/** Open wishes come before fulfilled ones, each newest first. */
export async function listWishes(db, viewer, { ownerId, cursor }) {
  const { rows, nextCursor } = await queryPage(
    db,
    sql`
      SELECT id, author_id, title, note, url, fulfilled, created_at, NOT fulfilled AS is_open
      FROM wishes WHERE couple_id = ${viewer.couple.id} AND author_id = ${ownerId ?? viewer.user.id}`,
    { sortKey: SORT_KEY, cursor },
  );
  return { wishes: rows.map((row) => presentWish(viewer, row)), nextCursor };
}

export async function createWish(tx, viewer, input) {
  const row = await insertRecord(tx, viewer, "wishes", input);
  await publishToCouple(tx, viewer, { id: row.id, resources: ["wishes"] });
  return presentWish(viewer, row);
}

/** Either partner may set `fulfilled`; every other field is the owner's. */
export async function updateWish(tx, viewer, id, changes) {
  if (Object.keys(changes).some((field) => field !== "fulfilled")) {
    await assertOwnWish(tx, viewer, id);
  }
  const row = await updateRecord(tx, viewer, "wishes", id, changes);
  await publishToCouple(tx, viewer, { id, resources: ["wishes"] });
  return presentWish(viewer, row);
}

export async function deleteWish(tx, viewer, id) {
  await assertOwnWish(tx, viewer, id);
  await deleteRecord(tx, viewer, "wishes", id);
  await publishToCouple(tx, viewer, { id, resources: ["wishes"] });
}
