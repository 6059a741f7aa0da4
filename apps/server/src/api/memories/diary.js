import sql, { join } from "sql-template-tag";
import {
  buildMemoryColumns,
  presentMemoryPreviews,
} from "#api/memories/presentMemories";
import { buildPage, PAGE_SIZE } from "#utils/paging";
import { createTextMatcher } from "#utils/textSearch";

const SEARCH_BATCH = {
  columns: sql`id, date, created_at, title, text, place,
    ARRAY(SELECT name::text FROM expenses WHERE memory_id = memories.id) AS expense_names`,
  limit: 200,
};

/** Each condition has a partial index in the diary's order. */
export const DIARY_VIEWS = {
  diary: sql`deleted_at IS NULL`,
  unsettled: sql`deleted_at IS NULL AND NOT settled AND expense_count > 0`,
  deleted: sql`deleted_at IS NOT NULL`,
};

function getSortKey({ date, createdAt, id }) {
  return { date, createdAt, id };
}

function queryMemories(db, viewer, filters, { columns, limit }) {
  const { view, tripId, ids, cursor } = filters;
  const conditions = [
    sql`couple_id = ${viewer.couple.id}`,
    DIARY_VIEWS[view],
    tripId && sql`trip_id = ${tripId}`,
    ids && sql`id = ANY(${ids})`,
    cursor &&
      sql`(date, created_at, id) < (${cursor.date}, ${cursor.createdAt}, ${cursor.id})`,
  ];
  return db.query(sql`
    SELECT ${columns} FROM memories
    WHERE ${join(conditions.filter(Boolean), " AND ")}
    ORDER BY date DESC, created_at DESC, id DESC
    LIMIT ${limit}`);
}

function listSearchableTexts({ unseal }, row) {
  return [
    unseal(row.title),
    unseal(row.text),
    unseal(row.place)?.placeName,
    ...row.expenseNames.map(unseal),
  ];
}

// Sealed text cannot be indexed, so rows are unsealed in batches until a page is full.
async function findMatchingIds(db, viewer, filters) {
  const matchesQuery = createTextMatcher(filters.q);
  const isMatch = (row) =>
    matchesQuery(listSearchableTexts(viewer.sealer, row));
  const ids = [];
  let { cursor } = filters;
  while (ids.length <= PAGE_SIZE) {
    const rows = await queryMemories(
      db,
      viewer,
      { ...filters, cursor },
      SEARCH_BATCH,
    );
    ids.push(...rows.filter(isMatch).map(({ id }) => id));
    if (rows.length < SEARCH_BATCH.limit) break;
    cursor = rows.at(-1);
  }
  return ids;
}

/** One page, newest first. `filters` is `{ view, tripId?, q?, cursor? }`. */
export async function listMemories(db, viewer, filters) {
  const ids = filters.q && (await findMatchingIds(db, viewer, filters));
  const page = { columns: buildMemoryColumns(viewer), limit: PAGE_SIZE + 1 };
  const candidates = await queryMemories(db, viewer, { ...filters, ids }, page);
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
