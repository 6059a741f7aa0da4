import { DAY_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { removeMediaFiles } from "#api/media/files";

const UNATTACHED_RETENTION_MS = 30 * DAY_MS;
const REMOVAL_BATCH_SIZE = 100;

/** Returns the number of keys handled. A key leaves the queue only after its files are gone. */
function removeFileBatch(services) {
  return services.db.runTransaction(async (tx) => {
    const removals = await tx.query(sql`
      DELETE FROM media_file_removals
      WHERE key = ANY(ARRAY(
        SELECT key FROM media_file_removals WHERE due_at <= ${services.clock.now()}
        ORDER BY due_at, key LIMIT ${REMOVAL_BATCH_SIZE} FOR UPDATE))
      RETURNING key`);
    for (const { key } of removals) await removeMediaFiles(services, key);
    return removals.length;
  });
}

export async function removeDeletedMediaFiles(services) {
  let removedCount;
  do {
    removedCount = await removeFileBatch(services);
  } while (removedCount > 0);
}

/** For a removal that follows a committed write: the cleanup job retries it. */
export function logRemovalFailure({ logger }, err) {
  logger.warn({ err }, "media file removal failed");
}

/** Middleware for routes that can detach media. */
export async function removeFilesAfterWrite(c, next) {
  const { services } = c.var;
  await next();
  await removeFileBatch(services).catch((error) =>
    logRemovalFailure(services, error),
  );
}

export async function sweepUnattachedMedia({ db, clock }) {
  const cutoff = new Date(clock.now() - UNATTACHED_RETENTION_MS);
  await db.query(
    sql`DELETE FROM media WHERE state = 'uploaded' AND created_at <= ${cutoff}`,
  );
}
