import {
  ATTACHMENT_LIMIT_MESSAGE,
  MAX_ATTACHMENT_COUNT,
} from "@twomorrow/rules";
import sql from "sql-template-tag";
import { attachMedia } from "#api/media/media";
import { publishMemoryChange } from "#api/memories/memories";
import { createConflictError, createNotFoundError } from "#utils/errors";
import { deleteRecord, getRecord, insertRecord } from "#utils/records";

export async function addAttachment(tx, viewer, memoryId, { id, mediaKey }) {
  await getRecord(tx, viewer, "memories", memoryId);
  const attachments = await tx.query(
    sql`SELECT id, media_key FROM memory_attachments WHERE memory_id = ${memoryId}`,
  );
  const duplicate = attachments.find(
    (attachment) => attachment.id === id || attachment.mediaKey === mediaKey,
  );
  if (duplicate) return { id: duplicate.id };
  if (attachments.length >= MAX_ATTACHMENT_COUNT) {
    throw createConflictError("attachment_limit", ATTACHMENT_LIMIT_MESSAGE);
  }

  await attachMedia(tx, viewer, mediaKey, { kinds: ["photo", "video"] });
  const row = await insertRecord(tx, viewer, "memory_attachments", {
    id,
    memoryId,
    mediaKey,
    kind: sql`(SELECT kind FROM media WHERE key = ${mediaKey})`,
  });
  if (row.mediaKey !== mediaKey) {
    throw createConflictError(
      "id_in_use",
      "id names another attachment.",
      "id",
    );
  }
  await publishMemoryChange(tx, viewer, memoryId);
  return { id: row.id };
}

export async function deleteAttachment(tx, viewer, memoryId, id) {
  const row = await deleteRecord(tx, viewer, "memory_attachments", id);
  if (row.memoryId !== memoryId) throw createNotFoundError();
  await publishMemoryChange(tx, viewer, memoryId);
}
