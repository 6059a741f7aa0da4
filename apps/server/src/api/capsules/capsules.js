import sql, { empty } from "sql-template-tag";
import {
  applyCapsuleLock,
  getCapsuleState,
  getReadyAt,
  getViewerRole,
} from "#api/capsules/capsuleLock";
import { buildMediaQuery, presentMedia } from "#api/media/media";
import { createNotFoundError } from "#utils/errors";
import { buildPage, PAGE_SIZE } from "#utils/paging";

/** `clauses` is SQL that continues the WHERE clause. */
export function queryCapsules(db, viewer, clauses) {
  return db.query(sql`
    SELECT *, ${buildMediaQuery(sql`capsules.media_key`)} AS media FROM capsules
    WHERE couple_id = ${viewer.couple.id} ${clauses}`);
}

function presentCapsule(viewer, row) {
  const { media, ...capsule } = applyCapsuleLock(viewer, row);
  const viewerRole = getViewerRole(viewer, row);
  const state = getCapsuleState(viewer, row);
  return {
    ...capsule,
    media: presentMedia(viewer, media),
    state,
    readyAt: state === "sealed" ? getReadyAt(viewer, row) : null,
    openedBy: row.tappedBy.map((role) =>
      role === viewerRole ? viewer.user.id : viewer.partner.id,
    ),
    seen: row.seenBy.includes(viewerRole),
  };
}

export async function getCapsule(db, viewer, id) {
  const [row] = await queryCapsules(db, viewer, sql`AND id = ${id}`);
  if (!row) throw createNotFoundError();
  return presentCapsule(viewer, row);
}

function buildPageClauses(viewer, { seen, cursor }) {
  const isSeen = sql`
    CASE author_id WHEN ${viewer.user.id} THEN 'author' ELSE 'recipient' END = ANY(seen_by)`;
  const sortKey = cursor && sql`(${cursor.openOn}, ${cursor.id})`;
  if (seen) {
    return sql`
      AND ${isSeen} ${cursor ? sql`AND (open_on, id) < ${sortKey}` : empty}
      ORDER BY open_on DESC, id DESC`;
  }
  // The cardinality test selects the partial index, which skips years of opened capsules.
  return sql`
    AND cardinality(seen_by) < 2 AND NOT ${isSeen}
    ${cursor ? sql`AND (open_on, id) > ${sortKey}` : empty}
    ORDER BY open_on, id`;
}

/** Lists the capsules that the viewer has not seen opened, soonest first; with `seen`, the rest, latest first. */
export async function listCapsules(db, viewer, page) {
  const clauses = sql`${buildPageClauses(viewer, page)} LIMIT ${PAGE_SIZE + 1}`;
  const { rows, nextCursor } = buildPage(
    await queryCapsules(db, viewer, clauses),
    ({ openOn, id }) => ({ openOn, id }),
  );
  return {
    capsules: rows.map((row) => presentCapsule(viewer, row)),
    nextCursor,
  };
}
