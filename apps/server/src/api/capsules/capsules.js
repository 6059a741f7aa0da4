import { createDateField, createIdField } from "@twomorrow/rules";
import sql from "sql-template-tag";
import {
  applyCapsuleLock,
  getCapsuleState,
  getReadyAt,
  getViewerRole,
} from "#api/capsules/capsuleLock";
import { buildMediaQuery, presentMedia } from "#api/media/media";
import { createNotFoundError } from "#utils/errors";
import { queryPage } from "#utils/paging";

const SORT_KEY = { openOn: createDateField(), id: createIdField() };

/** Selects the couple's capsules. Callers append further conditions with AND. */
export function buildCapsuleQuery(viewer) {
  return sql`
    SELECT *, ${buildMediaQuery(sql`capsules.media_key`)} AS media FROM capsules
    WHERE couple_id = ${viewer.couple.id}`;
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
  const row = await db.queryRow(
    sql`${buildCapsuleQuery(viewer)} AND id = ${id}`,
  );
  if (!row) throw createNotFoundError();
  return presentCapsule(viewer, row);
}

function buildSeenCondition(viewer, seen) {
  const isSeen = sql`
    CASE author_id WHEN ${viewer.user.id} THEN 'author' ELSE 'recipient' END = ANY(seen_by)`;
  // The cardinality test selects the partial index, which skips years of opened capsules.
  return seen ? isSeen : sql`cardinality(seen_by) < 2 AND NOT ${isSeen}`;
}

/** Lists the capsules that the viewer has not seen opened, soonest first; with `seen`, the rest, latest first. */
export async function listCapsules(db, viewer, { seen, cursor }) {
  const { rows, nextCursor } = await queryPage(
    db,
    sql`${buildCapsuleQuery(viewer)} AND ${buildSeenCondition(viewer, seen)}`,
    { sortKey: SORT_KEY, cursor, isAscending: !seen },
  );
  return {
    capsules: rows.map((row) => presentCapsule(viewer, row)),
    nextCursor,
  };
}
