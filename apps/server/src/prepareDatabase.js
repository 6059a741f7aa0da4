import path from "node:path";
import { runner as runMigrations } from "node-pg-migrate";
import sql from "sql-template-tag";
import { importPlaces } from "#api/places/importPlaces";

export async function migrateDatabase({ db, logger }) {
  const client = await db.pool.connect();
  try {
    await runMigrations({
      dbClient: client,
      dir: path.join(import.meta.dirname, "../migrations"),
      direction: "up",
      migrationsTable: "migrations",
      // A second server that starts at the same time waits instead of failing.
      advisoryLockMode: "wait",
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release();
  }
}

async function verifySecretKey({ db, keyring }) {
  const { serverSealer } = keyring;
  await db.query(sql`
    INSERT INTO secret_key_check (probe) VALUES (${serverSealer.seal("probe")})
    ON CONFLICT DO NOTHING`);
  const { probe } = await db.queryRow(sql`SELECT probe FROM secret_key_check`);
  try {
    serverSealer.unseal(probe);
  } catch {
    throw new Error(
      "SECRET_KEY is not the key that this database was sealed with.",
    );
  }
}

export async function prepareDatabase(services) {
  await migrateDatabase(services);
  await verifySecretKey(services);
  await importPlaces(services.db);
}
