import { Logger, run as runWorker } from "graphile-worker";
import { deleteExpiredCodes } from "#api/auth/verificationCodes";
import { purgeFormerCouples } from "#api/couple/formerCouples";
import { deleteExpiredDownloads } from "#api/export/downloads";
import {
  removeDeletedMediaFiles,
  sweepUnattachedMedia,
} from "#api/media/cleanup";
import { purgeDeletedMemories } from "#api/memories/deletedMemories";
import { deleteIdleSessions } from "#api/sessions/sessions";
import { purgeDeletedTodos } from "#api/todos/todos";
import { deleteExpiredZones } from "#utils/formerZones";
import { deleteExpiredRateLimits } from "#utils/rateLimits";

// A failed run is not retried, because the next one does the same work.
const CRONTAB = "*/15 * * * * cleanup ?max=1";
const POLL_INTERVAL_MS = 60_000;

/** Deletes everything whose retention period has ended. Safe to repeat. */
export async function runCleanup(services) {
  await purgeFormerCouples(services);
  await purgeDeletedMemories(services);
  await purgeDeletedTodos(services);
  await deleteIdleSessions(services);
  await deleteExpiredCodes(services);
  await deleteExpiredRateLimits(services);
  await deleteExpiredZones(services);
  await deleteExpiredDownloads(services);
  await sweepUnattachedMedia(services);
  await removeDeletedMediaFiles(services);
}

/** Runs the cleanup now and on schedule, once among all servers. The result has a `stop()`. */
export async function startJobs(services) {
  const worker = await runWorker({
    pgPool: services.db.pool,
    crontab: CRONTAB,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // The worker's own messages quote error text, which must stay out of the log.
    logger: new Logger(() => () => {}),
    taskList: { cleanup: () => runCleanup(services) },
  });
  worker.events.on("job:error", ({ error }) =>
    services.logger.error({ err: error }, "cleanup job failed"),
  );
  await worker.addJob("cleanup", {}, { jobKey: "startup", maxAttempts: 1 });
  return worker;
}
