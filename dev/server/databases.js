import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import path from "node:path";
import pg from "pg";

const ENV_FILE = path.join(import.meta.dirname, "../../.env");
// Linux packages admit the current user through this socket, and ask for a password over TCP.
const LINUX_SOCKET_DIRECTORY = "/var/run/postgresql";
const INVALID_CATALOG_NAME = "3D000";

/** DATABASE_URL from the environment or .env; by default the local server, as the current user. */
export function getDevDatabaseUrl() {
  if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const hasSocket = existsSync(`${LINUX_SOCKET_DIRECTORY}/.s.PGSQL.5432`);
  const host = encodeURIComponent(
    hasSocket ? LINUX_SOCKET_DIRECTORY : "localhost",
  );
  return `postgres://${encodeURIComponent(userInfo().username)}@${host}/twomorrow_dev`;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, statement) {
  return runStatement(replaceDatabaseName(databaseUrl, "postgres"), statement);
}

export async function createDatabase(databaseUrl, templateName = "template0") {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  const template = pg.escapeIdentifier(templateName);
  await runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

export async function ensureDatabase(databaseUrl) {
  try {
    await runStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    if (error.code !== INVALID_CATALOG_NAME) throw error;
    await createDatabase(databaseUrl);
  }
}
