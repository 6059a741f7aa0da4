import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { dropDatabase } from "@twomorrow/dev/server/databases";
import { startMailbox } from "@twomorrow/dev/server/mailbox";
import { connectDatabase } from "@twomorrow/server/utils/database";
import { createLogger } from "@twomorrow/server/utils/logger";
import { createScratchDatabase } from "./database.js";
import { startServerProcess } from "./serverProcess.js";

/** A scratch database, media directory and mail server, for production processes to share. */
export async function createDeployment({ templateName } = {}) {
  const databaseUrl = await createScratchDatabase(templateName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "twomorrow-media-"));
  const mailbox = await startMailbox();
  const db = connectDatabase(databaseUrl, createLogger({ write() {} }));
  const settings = { databaseUrl, mediaDirectory, smtpUrl: mailbox.smtpUrl };
  const servers = [];

  /** The result works with `createUser` and `createCouple`. */
  async function startServer(overrides) {
    const server = await startServerProcess({ ...settings, ...overrides });
    servers.push(server);
    return { ...server, services: { db, clock: { now: () => new Date() } } };
  }

  async function destroy() {
    await Promise.all(servers.map((server) => server.stop("SIGKILL")));
    await mailbox.stop();
    await db.pool.end();
    await dropDatabase(databaseUrl);
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  return { ...settings, db, mailbox, startServer, destroy };
}
