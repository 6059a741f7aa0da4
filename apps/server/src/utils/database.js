import pg from "pg";
import { createBatchExecutor } from "#utils/batchQueries";

const CONNECTION_TIMEOUT_MS = 10_000;
const { DATE, INT8 } = pg.types.builtins;

const types = new pg.TypeOverrides();
// pg would parse a date to local midnight, which can shift it by a day.
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

const propertyNames = new Map();

function getPropertyName(columnName) {
  if (!propertyNames.has(columnName)) {
    propertyNames.set(
      columnName,
      columnName.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()),
    );
  }
  return propertyNames.get(columnName);
}

/** The query methods that the pool and a transaction share. Rows have camelCase keys. */
function createExecutor(connection) {
  async function query({ name, text, values }) {
    const result = await connection.query({
      name,
      text,
      values,
      rowMode: "array",
    });
    const keys = result.fields.map((field) => getPropertyName(field.name));
    return result.rows.map((cells) => {
      const row = {};
      keys.forEach((key, index) => (row[key] = cells[index]));
      return row;
    });
  }

  async function queryRow(statement) {
    const [row] = await query(statement);
    return row;
  }

  return { query, queryRow };
}

/** Marks `statement` as prepared; its SQL text must be the same on every call. */
export function nameStatement(name, statement) {
  return { name, text: statement.text, values: statement.values };
}

export function connectDatabase(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });

  // Without both listeners, a terminated connection crashes the process.
  const logError = (err) => logger.warn({ err }, "database connection lost");
  pool.on("error", logError);
  pool.on("connect", (client) => client.on("error", logError));

  async function runTransaction(callback) {
    const client = await pool.connect();
    try {
      await client.query("BEGIN");
      const result = await callback(createExecutor(client));
      await client.query("COMMIT");
      return result;
    } catch (error) {
      await client.query("ROLLBACK").catch(logError);
      throw error;
    } finally {
      client.release();
    }
  }

  const executor = createExecutor(pool);
  const queryInBatch = createBatchExecutor(executor.query);
  return { ...executor, queryInBatch, runTransaction, pool };
}
