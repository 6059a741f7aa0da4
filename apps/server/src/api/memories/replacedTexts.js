import sql from "sql-template-tag";
import { createNotFoundError } from "#utils/errors";
import { publishToUsers } from "#utils/events";
import { getFieldAuthorId, isLatestEdit } from "#utils/fieldVersions";

/** An edit made on top of a replaced text continues it, so that text need not be offered back. */
async function deleteContinuedTexts(tx, viewer, memoryId, baseText) {
  const rows = await tx.query(sql`
    SELECT id, text FROM replaced_texts
    WHERE memory_id = ${memoryId} AND author_id = ${viewer.user.id}`);
  const ids = rows
    .filter(({ text }) => viewer.sealer.unseal(text) === baseText)
    .map(({ id }) => id);
  await tx.query(sql`DELETE FROM replaced_texts WHERE id = ANY(${ids})`);
}

/**
 * Stores the loser of two concurrent edits of the text in `row`, for its author. `baseText` is
 * the text that the edit started from.
 */
export async function keepReplacedText(tx, viewer, row, edit) {
  const storedText = viewer.sealer.unseal(row.text) ?? "";
  const { text, baseText = storedText } = edit;
  const isAccepted = isLatestEdit(row, "text", viewer);
  const isConcurrent = !isAccepted || baseText !== storedText;
  if (!isConcurrent || text === storedText) return;

  await deleteContinuedTexts(tx, viewer, row.id, baseText);
  const replaced = isAccepted
    ? { text: storedText, authorId: getFieldAuthorId(row, "text") }
    : { text, authorId: viewer.user.id };
  if (!replaced.text) return;
  await tx.query(sql`
    INSERT INTO replaced_texts (memory_id, author_id, created_at, text)
    VALUES (${row.id}, ${replaced.authorId}, ${viewer.now}, ${viewer.sealer.seal(replaced.text)})`);
}

export async function deleteReplacedText(tx, viewer, memoryId, id) {
  const row = await tx.queryRow(sql`
    DELETE FROM replaced_texts USING memories
    WHERE replaced_texts.id = ${id} AND replaced_texts.author_id = ${viewer.user.id}
      AND memories.id = memory_id AND memory_id = ${memoryId} AND couple_id = ${viewer.couple.id}
    RETURNING replaced_texts.id`);
  if (!row) throw createNotFoundError();
  await publishToUsers(tx, [viewer.user.id], {
    id: memoryId,
    resources: ["memories"],
  });
}
