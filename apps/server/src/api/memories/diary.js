import sql, { join } from "sql-template-tag";
import {
  buildMemoryColumns,
  presentMemoryPreviews,
} from "#api/memories/presentMemories";
import { buildPage, PAGE_SIZE } from "#utils/paging";
import { createTextMatcher } from "#utils/textSearch";

const SEARCH_BATCH_SIZE = 200;

/** Each condition has a partial index in the diary's order. */
export const DIARY_VIEWS = {
  diary: sql`deleted_at IS NULL`,
  unsettled: sql`deleted_at IS NULL AND NOT settled AND expense_count > 0`,
  deleted: sql`deleted_at IS NOT NULL`,
};

function getSortKey({ date, createdAt, id }) {
  return { date, createdAt, id };
}

function queryMemories(db, viewer, { view, tripId }, cursor, limit) {
  const conditions = [
    sql`couple_id = ${viewer.couple.id}`,
    DIARY_VIEWS[view],
    tripId && sql`trip_id = ${tripId}`,
    cursor &&
      sql`(date, created_at, id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`,
  ];
  return db.query(sql`
    SELECT ${buildMemoryColumns(viewer)} FROM memories
    WHERE ${join(conditions.filter(Boolean), " AND ")}
    ORDER BY date DESC, created_at DESC, id DESC
    LIMIT ${limit}`);
}

function listSearchableTexts({ unseal }, row) {
  return [
    unseal(row.title),
    unseal(row.text),
    unseal(row.place)?.placeName,
    ...row.expenses.map(({ name }) => unseal(name)),
  ];
}

// Sealed text cannot be indexed, so rows are unsealed in batches until a page is full.
async function searchMemories(db, viewer, filters, cursor) {
  const matchesQuery = createTextMatcher(filters.q);
  const isMatch = (row) =>
    matchesQuery(listSearchableTexts(viewer.sealer, row));
  const matches = [];
  let lastRow = cursor;
  while (matches.length <= PAGE_SIZE) {
    const rows = await queryMemories(
      db,
      viewer,
      filters,
      lastRow,
      SEARCH_BATCH_SIZE,
    );
    matches.push(...rows.filter(isMatch));
    if (rows.length < SEARCH_BATCH_SIZE) break;
    lastRow = rows.at(-1);
  }
  return matches;
}

/** One page, newest first. `filters` is `{ view, tripId?, q? }`. */
export async function listMemories(db, viewer, filters, cursor) {
  const candidates = filters.q
    ? await searchMemories(db, viewer, filters, cursor)
    : await queryMemories(db, viewer, filters, cursor, PAGE_SIZE + 1);
  const { rows, nextCursor } = buildPage(candidates, getSortKey);
  return {
    memories: await presentMemoryPreviews(db, viewer, rows),
    nextCursor,
  };
}

export function getDiarySummary(db, viewer) {
  const buildExistsQuery = (condition) =>
    sql`EXISTS (SELECT FROM memories WHERE couple_id = ${viewer.couple.id} AND ${condition})`;
  return db.queryRow(sql`
    SELECT ${buildExistsQuery(DIARY_VIEWS.unsettled)} AS has_unsettled,
      ${buildExistsQuery(DIARY_VIEWS.deleted)} AS has_deleted`);
}
