import sql from "sql-template-tag";
import { deleteExpiredRows } from "#api/couple/expiredRows";
import { publishMemoryChange } from "#api/memories/memories";
import { MEMORY_RETENTION_MS } from "#api/memories/presentMemories";
import { awardStickers } from "#api/stickers/stickers";
import { getRecord } from "#utils/records";

async function setDeletedAt(tx, viewer, id, deletedAt) {
  await tx.query(
    sql`UPDATE memories SET deleted_at = ${deletedAt} WHERE id = ${id}`,
  );
  await publishMemoryChange(tx, viewer, id);
}

/** Moves the memory to "Recently deleted". Repeating it does not extend the retention period. */
export async function deleteMemory(tx, viewer, id) {
  const row = await getRecord(tx, viewer, "memories", id);
  await setDeletedAt(tx, viewer, id, row.deletedAt ?? viewer.now);
}

export async function restoreMemory(tx, viewer, id) {
  await getRecord(tx, viewer, "memories", id);
  await setDeletedAt(tx, viewer, id, null);
  await awardStickers(tx, viewer);
}

/** Foreign keys and triggers remove each memory's expenses and media. */
export async function purgeDeletedMemories({ db, clock }) {
  const cutoff = new Date(clock.now() - MEMORY_RETENTION_MS);
  await deleteExpiredRows(db, "memories", sql`deleted_at <= ${cutoff}`);
}
