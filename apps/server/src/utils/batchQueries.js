import DataLoader from "dataloader";
import sql, { raw } from "sql-template-tag";

// A burst is split, so that it uses several connections.
const MAX_BATCH_SIZE = 100;

/**
 * Defines a read for `db.queryInBatch`. `inputTypes` maps each input's name to its SQL type, and
 * `buildQuery` gets an SQL reference for each name. The query itself binds no values.
 * An input that does not fit its type fails its whole batch, so never pass unchecked client input.
 */
export function defineBatchQuery(name, inputTypes, buildQuery) {
  const inputNames = Object.keys(inputTypes);
  const columns = inputNames.map((key) => `"${key}" ${inputTypes[key]}`);
  const references = Object.fromEntries(
    inputNames.map((key) => [key, raw(`input."${key}"`)]),
  );
  // OFFSET 0 makes the planner run the query per input instead of joining whole tables.
  const { text } = sql`
    SELECT input.index AS input_index, result.*
    FROM json_to_recordset($1) AS input(index integer, ${raw(columns.join())}),
      LATERAL (${buildQuery(references)} OFFSET 0) AS result`;
  return { name, text };
}

/**
 * Returns `queryInBatch(batchQuery, input)`, which resolves to that input's rows, in no order.
 * Calls made in the same turn of the event loop share one statement; nothing is cached.
 */
export function createBatchExecutor(query) {
  const loaders = new Map();

  async function loadRowsByInput(batchQuery, inputs) {
    const records = inputs.map((input, index) => ({ index, ...input }));
    const rows = await query({
      ...batchQuery,
      values: [JSON.stringify(records)],
    });
    const rowsByInput = inputs.map(() => []);
    for (const row of rows) rowsByInput[row.inputIndex].push(row);
    return rowsByInput;
  }

  function createLoader(batchQuery) {
    return new DataLoader((inputs) => loadRowsByInput(batchQuery, inputs), {
      cache: false,
      maxBatchSize: MAX_BATCH_SIZE,
      // The default, process.nextTick, fires before the next socket is read.
      batchScheduleFn: setImmediate,
    });
  }

  return function queryInBatch(batchQuery, input) {
    if (!loaders.has(batchQuery)) {
      loaders.set(batchQuery, createLoader(batchQuery));
    }
    return loaders.get(batchQuery).load(input);
  };
}
