import { createIdField, createInstantField } from "@twomorrow/rules";
import sql from "sql-template-tag";
import * as yup from "yup";
import { createUnpairedError } from "#utils/errors";
import { readBody, readIdParam, validateInput } from "#utils/request";
import { buildCouple, COUPLE_COLUMNS } from "#utils/viewer";

const writeHeadersSchema = yup.object({
  writeId: createIdField(),
  writtenAt: createInstantField(),
});

/**
 * Locks the couple's row until `tx` ends and returns `viewer` with that row's current values.
 * Every write takes this lock, so a couple's writes and its unpairing never interleave.
 */
export async function lockCouple(tx, viewer) {
  const row = await tx.queryRow(sql`
    UPDATE couples SET revision = revision + 1
    WHERE id = ${viewer.couple.id} AND unpaired_at IS NULL
    RETURNING ${COUPLE_COLUMNS}`);
  if (!row) throw createUnpairedError();
  return { ...viewer, couple: buildCouple(row, viewer.now) };
}

async function registerWriteId(tx, viewer, writeId) {
  const row = await tx.queryRow(sql`
    INSERT INTO applied_writes (couple_id, write_id) VALUES (${viewer.couple.id}, ${writeId})
    ON CONFLICT DO NOTHING
    RETURNING write_id`);
  return { isReplay: !row };
}

/**
 * Runs `applyWrite(tx, viewer)` under the couple's lock, once per X-Write-Id, and responds with
 * its result. `viewer.writtenAt` is X-Written-At, clamped to the server's clock.
 */
export async function respondToWrite(c, applyWrite) {
  const { writeId, writtenAt } = validateInput(writeHeadersSchema, {
    writeId: c.req.header("X-Write-Id"),
    writtenAt: c.req.header("X-Written-At"),
  });
  const result = await c.var.db.runTransaction(async (tx) => {
    const viewer = await lockCouple(tx, c.var.viewer);
    if (writtenAt && new Date(writtenAt) < viewer.now) {
      viewer.writtenAt = new Date(writtenAt);
    }
    if (writeId) {
      const { isReplay } = await registerWriteId(tx, viewer, writeId);
      if (isReplay) return { replayed: true };
    }
    return applyWrite(tx, viewer);
  });
  return c.json(result ?? {});
}

/** A route handler that calls `applyWrite(tx, viewer, input)` with the body, validated by `schema`. */
export function createWriteHandler(applyWrite, schema) {
  return async (c) => {
    const input = schema && readBody(c, schema);
    return respondToWrite(c, (tx, viewer) => applyWrite(tx, viewer, input));
  };
}

/** A handler for a route with `:id` that calls `applyWrite(tx, viewer, id, input)`. */
export function createRecordWriteHandler(applyWrite, schema) {
  return async (c) => {
    const id = readIdParam(c);
    const input = schema && readBody(c, schema);
    return respondToWrite(c, (tx, viewer) => applyWrite(tx, viewer, id, input));
  };
}
