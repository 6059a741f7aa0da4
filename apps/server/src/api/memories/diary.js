import {
  createDateField,
  createIdField,
  createInstantField,
} from "@twomorrow/rules";
import sql, { join } from "sql-template-tag";
import {
  buildMemoryColumns,
  presentMemoryPreviews,
} from "#api/memories/presentMemories";
import { queryPage } from "#utils/paging";
import { searchPages } from "#utils/textSearch";

const SORT_KEY = {
  date: createDateField(),
  createdAt: createInstantField(),
  id: createIdField(),
};
const SEARCH_COLUMNS = sql`id, date, created_at, title, text, place,
  ARRAY(SELECT name::text FROM expenses WHERE memory_id = memories.id) AS expense_names`;

/** Each condition has a partial index in the diary's order. */
export const DIARY_VIEWS = {
  diary: sql`deleted_at IS NULL`,
  unsettled: sql`deleted_at IS NULL AND NOT settled AND expense_count > 0`,
  deleted: sql`deleted_at IS NOT NULL`,
};

function queryMemoryPage(
  db,
  viewer,
  columns,
  { view, tripId, ids, cursor, pageSize },
) {
  const conditions = [
    sql`couple_id = ${viewer.couple.id}`,
    DIARY_VIEWS[view],
    tripId && sql`trip_id = ${tripId}`,
    ids && sql`id = ANY(${ids})`,
  ];
  return queryPage(
    db,
    sql`SELECT ${columns} FROM memories WHERE ${join(conditions.filter(Boolean), " AND ")}`,
    { sortKey: SORT_KEY, cursor, pageSize },
  );
}

function listSearchableTexts({ unseal }, row) {
  return [
    unseal(row.title),
    unseal(row.text),
    unseal(row.place)?.placeName,
    ...row.expenseNames.map(unseal),
  ];
}

async function findMatchingIds(db, viewer, filters) {
  const rows = await searchPages({
    searchText: filters.q,
    cursor: filters.cursor,
    loadPage: (page) =>
      queryMemoryPage(db, viewer, SEARCH_COLUMNS, { ...filters, ...page }),
    listTexts: (row) => listSearchableTexts(viewer.sealer, row),
  });
  return rows.map(({ id }) => id);
}

/** One page, newest first. `filters` is `{ view, tripId?, q?, cursor? }`. */
export async function listMemories(db, viewer, filters) {
  const ids = filters.q && (await findMatchingIds(db, viewer, filters));
  const { rows, nextCursor } = await queryMemoryPage(
    db,
    viewer,
    buildMemoryColumns(viewer),
    { ...filters, ids },
  );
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
