import { once } from "node:events";
import { access, constants, mkdir } from "node:fs/promises";
import { createDiskMediaStore } from "#utils/diskMediaStore";
import { createLogger } from "#utils/logger";
import { createSmtpMailer } from "#utils/mailer";
import { readSettings } from "#utils/settings";
import { startJobs } from "./src/jobs.js";
import { startServer } from "./src/startServer.js";

const logger = createLogger();

async function startFromEnvironment() {
  const settings = readSettings(process.env);
  // An unusable MEDIA_DIR must stop the start, not the first upload.
  await mkdir(settings.MEDIA_DIR, { recursive: true });
  await access(settings.MEDIA_DIR, constants.W_OK);
  return startServer({
    databaseUrl: settings.DATABASE_URL,
    secretKey: settings.SECRET_KEY,
    host: settings.HOST,
    port: settings.PORT,
    publicUrl: settings.PUBLIC_URL,
    trustedProxyCount: settings.TRUST_PROXY,
    clock: { now: () => new Date() },
    mailer: createSmtpMailer({
      smtpUrl: settings.SMTP_URL,
      mailFrom: settings.MAIL_FROM,
    }),
    mediaStore: createDiskMediaStore(settings.MEDIA_DIR),
    logger,
  });
}

const stopSignal = Promise.race([
  once(process, "SIGINT"),
  once(process, "SIGTERM"),
]);
const server = await startFromEnvironment().catch((error) => {
  console.error(`Twomorrow cannot start:\n${error.message || error.code}`);
  process.exit(1);
});

// Node would print the error's message, which can quote a user's text.
process.on("uncaughtException", (err) => {
  logger.fatal({ err }, "uncaught exception");
  process.exit(1);
});

const jobs = await startJobs(server.services);
logger.info({ url: server.url }, "listening");

await stopSignal;
await jobs.stop();
await server.stop();
logger.info("stopped");
