import {
  DAY_MS,
  listCoverCycle,
  MEMORY_RETENTION_DAY_COUNT,
  sortAttachments,
} from "@twomorrow/rules";
import sql from "sql-template-tag";
import { buildMediaQuery, presentMedia } from "#api/media/media";
import { createNotFoundError } from "#utils/errors";

export const MEMORY_RETENTION_MS = MEMORY_RETENTION_DAY_COUNT * DAY_MS;

const NO_PLACE = { placeName: null, lat: null, lng: null };

/** A row of `memories` with its attachments, its expenses and the viewer's replaced texts. */
export function buildMemoryColumns(viewer) {
  return sql`memories.*,
    ARRAY(
      SELECT json_build_object('id', id, 'kind', kind, 'mediaKey', media_key, 'authorId', author_id)
      FROM memory_attachments WHERE memory_id = memories.id ORDER BY created_at, id
    ) AS attachments,
    ARRAY(
      SELECT json_build_object('id', id, 'name', name, 'amountCents', amount_cents,
        'currency', currency, 'payerId', payer_id, 'authorId', author_id,
        'fieldVersions', field_versions)
      FROM expenses WHERE memory_id = memories.id ORDER BY created_at, id
    ) AS expenses,
    ARRAY(
      SELECT json_build_object('id', id, 'text', text) FROM replaced_texts
      WHERE memory_id = memories.id AND author_id = ${viewer.user.id} ORDER BY created_at, id
    ) AS replaced_texts`;
}

export function presentExpense({ sealer }, row) {
  const { id, amountCents, currency, payerId } = row;
  return { id, name: sealer.unseal(row.name), amountCents, currency, payerId };
}

function listOrderedAttachments(row) {
  return sortAttachments(row.attachments, row.attachmentOrder);
}

function presentMemory(viewer, row, mediaByKey) {
  const { unseal } = viewer.sealer;
  const findMedia = (key) => mediaByKey.get(key) ?? null;
  return {
    id: row.id,
    createdAt: row.createdAt,
    date: row.date,
    title: unseal(row.title),
    text: unseal(row.text) ?? "",
    ...NO_PLACE,
    ...unseal(row.place),
    tripId: row.tripId,
    coverId: row.coverId,
    attachmentOrder: row.attachmentOrder,
    attachments: listOrderedAttachments(row).map(({ id, kind, mediaKey }) => ({
      id,
      kind,
      media: findMedia(mediaKey),
    })),
    voice: findMedia(row.voiceKey),
    expenses: row.expenses.map((expense) => presentExpense(viewer, expense)),
    expensesVersion: row.expensesVersion,
    settled: row.settled,
    replacedTexts: row.replacedTexts.map(({ id, text }) => ({
      id,
      text: unseal(text),
    })),
    deletesAt:
      row.deletedAt && new Date(row.deletedAt.getTime() + MEMORY_RETENTION_MS),
  };
}

/** Maps each of `keys` to its presented media, or to null if it was deleted meanwhile. */
export async function loadMediaByKey(db, viewer, keys) {
  const rows = await db.query(sql`
    SELECT media_key, ${buildMediaQuery(sql`media_key`)} AS media
    FROM unnest(${keys}::uuid[]) AS media_key`);
  return new Map(
    rows.map(({ mediaKey, media }) => [mediaKey, presentMedia(viewer, media)]),
  );
}

/** Only the attachments that `selectAttachments(row)` returns get their `media`. */
async function presentMemories(db, viewer, rows, selectAttachments) {
  const keys = rows.flatMap((row) => [
    row.voiceKey,
    ...selectAttachments(row).map(({ mediaKey }) => mediaKey),
  ]);
  const mediaByKey = await loadMediaByKey(db, viewer, keys.filter(Boolean));
  return rows.map((row) => presentMemory(viewer, row, mediaByKey));
}

/** For lists: attachments outside the cover cycle have `media: null`. */
export function presentMemoryPreviews(db, viewer, rows) {
  return presentMemories(db, viewer, rows, (row) =>
    listCoverCycle({ ...row, attachments: listOrderedAttachments(row) }),
  );
}

export async function getMemory(db, viewer, id) {
  const rows = await db.query(sql`
    SELECT ${buildMemoryColumns(viewer)} FROM memories
    WHERE id = ${id} AND couple_id = ${viewer.couple.id}`);
  if (rows.length === 0) throw createNotFoundError();
  const [memory] = await presentMemories(
    db,
    viewer,
    rows,
    (row) => row.attachments,
  );
  return memory;
}
