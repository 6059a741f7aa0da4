import { spawn } from "node:child_process";
import { hash } from "node:crypto";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";
import { startJobs } from "@twomorrow/server/jobs";
import { startServer } from "@twomorrow/server/startServer";
import { createDiskMediaStore } from "@twomorrow/server/utils/diskMediaStore";
import { createLogger } from "@twomorrow/server/utils/logger";
import { seedDemoCouple } from "../demo/seedDemoCouple.js";
import {
  ensureDatabase,
  getDatabaseName,
  getDevDatabaseUrl,
} from "./databases.js";
import { loadDevState, saveDevState } from "./devState.js";
import { startMailbox } from "./mailbox.js";
import { createMovableClock } from "./movableClock.js";
import { createPageRoutes } from "./pageRoutes.js";
import { standInRoutes } from "./standInRoutes.js";

const SERVER_PORT = 3000;
const APP_PORT = 8081;
const DEV_DIRECTORY = path.join(import.meta.dirname, "..");
// Public on purpose: it seals development data only.
const SECRET_KEY = hash("sha256", "twomorrow development key");

function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

const databaseUrl = getDevDatabaseUrl();
await ensureDatabase(databaseUrl).catch((error) =>
  exitWithMessage(
    `Cannot use PostgreSQL (${error.message || error.code}): set DATABASE_URL=postgres://user:password@localhost/twomorrow_dev in .env.`,
  ),
);

const clock = createMovableClock();
const mailbox = await startMailbox();
const server = await startServer({
  databaseUrl,
  secretKey: SECRET_KEY,
  host: "127.0.0.1",
  port: SERVER_PORT,
  publicUrl: `http://localhost:${SERVER_PORT}`,
  clock,
  mailer: mailbox.mailer,
  mediaStore: createDiskMediaStore(
    path.join(DEV_DIRECTORY, "../.data", getDatabaseName(databaseUrl)),
  ),
  logger: createLogger(),
  extraRoutes: [standInRoutes, createPageRoutes(mailbox)],
}).catch((error) =>
  exitWithMessage(`Cannot start the server: ${error.message}`),
);

const devState = await loadDevState(server.services.db);
if (devState) {
  clock.advanceBy(devState.clockOffsetMs);
} else {
  console.log("Creating the demo couple…");
  await seedDemoCouple(server);
  await saveDevState(server.services.db, { clockOffsetMs: 0 });
}
const jobs = await startJobs(server.services);

const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
const bundler = spawn(
  process.execPath,
  [expoCli, "start", "--web", "--localhost", "--port", APP_PORT],
  {
    cwd: DEV_DIRECTORY,
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      BROWSER: "none",
    },
  },
);
console.log(
  `\nOpen http://localhost:${SERVER_PORT}/dev (Ctrl-C stops everything)\n`,
);

await Promise.race([
  once(process, "SIGINT"),
  once(process, "SIGTERM"),
  once(bundler, "exit"),
]);
bundler.kill();
await jobs.stop();
// The dev page's open event stream would delay a graceful stop.
process.exit(bundler.exitCode ?? 0);
