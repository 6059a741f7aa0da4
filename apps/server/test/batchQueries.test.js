import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import fc from "fast-check";
import sql from "sql-template-tag";
import { expect, test, vi } from "vitest";
import { createBatchExecutor, defineBatchQuery } from "#utils/batchQueries";

const server = setUpSuiteServer();

const REPEAT_QUERY = defineBatchQuery(
  "repeat_label",
  { label: "text", rowCount: "integer" },
  ({ label, rowCount }) =>
    sql`SELECT ${label} AS label FROM generate_series(1, ${rowCount})`,
);
const ONE_ROW_INPUT = { label: "a", rowCount: 1 };

test("each of many concurrent calls gets exactly its own rows", async () => {
  const inputArbitrary = fc.record({ label: fc.string(), rowCount: fc.nat(3) });
  const inputsArbitrary = fc.array(inputArbitrary, {
    maxLength: 250,
    size: "max",
  });

  await fc.assert(
    fc.asyncProperty(inputsArbitrary, async (inputs) => {
      const results = await Promise.all(
        inputs.map((input) => server.db.queryInBatch(REPEAT_QUERY, input)),
      );
      expect(results.map((rows) => rows.map((row) => row.label))).toEqual(
        inputs.map(({ label, rowCount }) => Array(rowCount).fill(label)),
      );
    }),
    { numRuns: 25 },
  );
});

test("concurrent calls share one statement", async () => {
  const query = vi.fn(server.db.query);
  const queryInBatch = createBatchExecutor(query);

  await Promise.all([
    queryInBatch(REPEAT_QUERY, ONE_ROW_INPUT),
    queryInBatch(REPEAT_QUERY, { label: "b", rowCount: 2 }),
  ]);

  expect(query).toHaveBeenCalledTimes(1);
});

test("a repeated call reads the database again", async () => {
  const query = vi.fn(server.db.query);
  const queryInBatch = createBatchExecutor(query);

  await queryInBatch(REPEAT_QUERY, ONE_ROW_INPUT);
  await queryInBatch(REPEAT_QUERY, ONE_ROW_INPUT);

  expect(query).toHaveBeenCalledTimes(2);
});

test("a failed statement does not affect the next batch", async () => {
  const { queryInBatch } = server.db;
  await expect(
    queryInBatch(REPEAT_QUERY, { label: "a", rowCount: "many" }),
  ).rejects.toThrow(/invalid input syntax/);

  expect(await queryInBatch(REPEAT_QUERY, ONE_ROW_INPUT)).toHaveLength(1);
});
