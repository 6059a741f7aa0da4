import { DAY_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { deleteExpiredRows } from "#api/couple/expiredRows";
import { removeMediaFiles } from "#api/media/files";

const UNATTACHED_RETENTION_MS = 30 * DAY_MS;
const REMOVAL_BATCH_SIZE = 100;

/** A running export still reads the files of media that was deleted after it began. */
function buildNoRunningExportCondition({ clock }) {
  return sql`NOT EXISTS (
    SELECT FROM export_downloads
    WHERE export_downloads.couple_id = media_file_removals.couple_id
      AND lease_expires_at > ${clock.now()})`;
}

/** Returns the number of keys handled. A key leaves the queue only after its files are gone. */
function removeFileBatch(services, condition) {
  return services.db.runTransaction(async (tx) => {
    const removals = await tx.query(sql`
      DELETE FROM media_file_removals
      WHERE key = ANY(ARRAY(
        SELECT key FROM media_file_removals WHERE due_at <= ${services.clock.now()} AND ${condition}
        ORDER BY due_at, key LIMIT ${REMOVAL_BATCH_SIZE} FOR UPDATE))
      RETURNING key`);
    for (const { key } of removals) await removeMediaFiles(services, key);
    return removals.length;
  });
}

/** Removes the files of every due row of media_file_removals that satisfies the SQL `condition`. */
async function removeQueuedFiles(services, condition) {
  let removedCount;
  do {
    removedCount = await removeFileBatch(services, condition);
  } while (removedCount === REMOVAL_BATCH_SIZE);
}

/** For a removal that follows a committed write: the cleanup job retries a failure. */
async function tryRemoveQueuedFiles(services, condition) {
  try {
    await removeQueuedFiles(services, condition);
  } catch (err) {
    services.logger.warn({ err }, "media file removal failed");
  }
}

export function removeDeletedMediaFiles(services) {
  return removeQueuedFiles(services, buildNoRunningExportCondition(services));
}

/** Erasure is immediate, so this does not wait for the partner's export. */
export function removeDeletedAccountFiles(services, coupleIds) {
  return tryRemoveQueuedFiles(services, sql`couple_id = ANY(${coupleIds})`);
}

/** Middleware for routes that can detach media. */
export async function removeFilesAfterWrite(c, next) {
  const { services, viewer } = c.var;
  await next();
  await tryRemoveQueuedFiles(
    services,
    sql`couple_id = ${viewer.couple.id} AND ${buildNoRunningExportCondition(services)}`,
  );
}

export async function sweepUnattachedMedia({ db, clock }) {
  const cutoff = new Date(clock.now() - UNATTACHED_RETENTION_MS);
  await deleteExpiredRows(
    db,
    "media",
    sql`state = 'uploaded' AND created_at <= ${cutoff}`,
  );
}
