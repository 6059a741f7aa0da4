import { hash, randomBytes } from "node:crypto";
import {
  createDatabase,
  dropDatabase,
  getDatabaseName,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from "@twomorrow/dev/server/databases";
import { prepareDatabase } from "@twomorrow/server/prepareDatabase";
import { connectDatabase } from "@twomorrow/server/utils/database";
import { createLogger } from "@twomorrow/server/utils/logger";
import { createKeyring } from "@twomorrow/server/utils/sealing";

export const TEST_SECRET_KEY = hash("sha256", "twomorrow test key");

/** Creates a copy of the run's template, or an empty database without one, and returns its URL. */
export async function createScratchDatabase(
  templateName = process.env.TEMPLATE_DATABASE_NAME,
) {
  const name = `twomorrow_test_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), name);
  await createDatabase(databaseUrl, templateName);
  return databaseUrl;
}

/** Runs `prepare({ db, logger, keyring })` on the run's template, and returns the teardown. */
export async function createTemplateDatabase(prepare) {
  const databaseUrl = await createScratchDatabase();
  const logger = createLogger();
  const db = connectDatabase(databaseUrl, logger);
  try {
    await prepare({ db, logger, keyring: createKeyring(TEST_SECRET_KEY) });
  } finally {
    await db.pool.end();
  }
  process.env.TEMPLATE_DATABASE_NAME = getDatabaseName(databaseUrl);
  return () => dropDatabase(databaseUrl);
}

/** Playwright's global setup: a template with every town. */
export default function createFullTemplateDatabase() {
  return createTemplateDatabase(prepareDatabase);
}
