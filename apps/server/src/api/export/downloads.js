import { DAY_MS, MINUTE_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { createConflictError } from "#utils/errors";

const LEASE_RENEWAL_INTERVAL_MS = 30_000;
// Longer than the renewal interval plus the server's idle socket timeout.
const LEASE_DURATION_MS = 3 * MINUTE_MS;
const FAILED_DOWNLOAD_RETENTION_MS = 7 * DAY_MS;

function getLeaseExpiry(clock) {
  return new Date(clock.now().getTime() + LEASE_DURATION_MS);
}

async function setLeaseExpiry(db, id, expiresAt) {
  await db.query(
    sql`UPDATE export_downloads SET lease_expires_at = ${expiresAt} WHERE id = ${id}`,
  );
}

/**
 * Yields `chunks` while a row in export_downloads tells every server that they are being sent.
 * The row is updated before the response ends, so the client's next request sees the outcome.
 */
export async function* trackDownload({ db, clock }, { couple, user }, chunks) {
  const { id } = await db.queryRow(sql`
    INSERT INTO export_downloads (couple_id, user_id, lease_expires_at)
    VALUES (${couple.id}, ${user.id}, ${getLeaseExpiry(clock)})
    RETURNING id`);
  try {
    let renewedAt = clock.now();
    for await (const chunk of chunks) {
      if (clock.now() - renewedAt >= LEASE_RENEWAL_INTERVAL_MS) {
        renewedAt = clock.now();
        await setLeaseExpiry(db, id, getLeaseExpiry(clock));
      }
      yield chunk;
    }
    // A finished download supersedes the failed ones of the same archive.
    await db.query(sql`
      DELETE FROM export_downloads
      WHERE couple_id = ${couple.id} AND user_id = ${user.id}
        AND (id = ${id} OR lease_expires_at <= ${clock.now()})`);
  } finally {
    // The row still exists if `chunks` threw or the client disconnected.
    await setLeaseExpiry(db, id, clock.now());
  }
}

/**
 * Middleware for unpairing and account deletion. It refuses while the viewer's own export is
 * downloading, and once after it has failed. The partner's downloads never count.
 */
export async function requireFinishedExports(c, next) {
  const { db, viewer } = c.var;
  const downloads = await db.query(
    sql`SELECT id, lease_expires_at FROM export_downloads WHERE user_id = ${viewer.user.id}`,
  );
  if (downloads.some(({ leaseExpiresAt }) => leaseExpiresAt > viewer.now)) {
    throw createConflictError(
      "export_in_progress",
      "Your export is still downloading. Let it finish, or cancel it in your browser, then try again.",
    );
  }
  if (downloads.length > 0) {
    await db.query(
      sql`DELETE FROM export_downloads WHERE id = ANY(${downloads.map(({ id }) => id)})`,
    );
    throw createConflictError(
      "export_failed",
      "Your export didn’t finish downloading. Export again first, or try once more to go ahead without it.",
    );
  }
  await next();
}

export async function deleteExpiredDownloads({ db, clock }) {
  const cutoff = new Date(clock.now() - FAILED_DOWNLOAD_RETENTION_MS);
  await db.query(
    sql`DELETE FROM export_downloads WHERE lease_expires_at <= ${cutoff}`,
  );
}
