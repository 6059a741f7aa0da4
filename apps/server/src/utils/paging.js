import * as yup from "yup";
import { createInputError } from "#utils/errors";
import { validateInput } from "#utils/request";

export const PAGE_SIZE = 20;

/** Decodes `?cursor=` into an object of the yup `fields`; undefined on the first page. */
export function readCursor(c, fields) {
  const cursor = c.req.query("cursor");
  if (!cursor) return undefined;
  try {
    const sortKey = JSON.parse(Buffer.from(cursor, "base64url"));
    return validateInput(yup.object(fields), sortKey);
  } catch {
    throw createInputError("cursor must be a nextCursor value.", "cursor");
  }
}

/** Query `pageSize + 1` rows: the extra row shows that another page exists. */
export function buildPage(rows, getSortKey, pageSize = PAGE_SIZE) {
  if (rows.length <= pageSize) return { rows, nextCursor: null };
  const sortKey = JSON.stringify(getSortKey(rows[pageSize - 1]));
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: Buffer.from(sortKey).toString("base64url"),
  };
}
