import { findCover, sortAttachments } from "@twomorrow/rules";
import sql from "sql-template-tag";
import {
  buildMemoryColumns,
  presentExpense,
} from "#api/memories/presentMemories";
import { getFieldAuthorId } from "#utils/fieldVersions";

/** Returns the parts of `row` whose author passes `isIncluded(authorId)`. */
function selectContent(viewer, row, isIncluded) {
  const { unseal } = viewer.sealer;
  const selectField = (record, field) =>
    isIncluded(getFieldAuthorId(record, field)) ? record[field] : null;
  const attachments = sortAttachments(row.attachments, row.attachmentOrder);
  const cover = findCover({ ...row, attachments });
  const voiceKey = selectField(row, "voiceKey");
  return {
    title: unseal(selectField(row, "title")),
    text: unseal(selectField(row, "text")),
    place: unseal(selectField(row, "place")),
    voice: voiceKey && { mediaKey: voiceKey },
    attachments: attachments
      .filter(({ authorId }) => isIncluded(authorId))
      .map(({ id, kind, mediaKey }) => ({
        kind,
        mediaKey,
        isCover: id === cover.id,
      })),
    expenses: row.expenses
      .map((expense) => ({ ...expense, name: selectField(expense, "name") }))
      .filter(({ authorId, name }) => isIncluded(authorId) || name !== null)
      .map((expense) => presentExpense(viewer, expense)),
    replacedTexts: row.replacedTexts.map(({ text }) => unseal(text)),
  };
}

export async function exportMemories(db, viewer, { ownOnly }) {
  const rows = await db.query(sql`
    SELECT ${buildMemoryColumns(viewer)} FROM memories
    WHERE couple_id = ${viewer.couple.id}
    ORDER BY date, created_at, id`);
  const isIncluded = (authorId) => !ownOnly || authorId === viewer.user.id;
  const memories = rows.flatMap((row) => {
    const content = selectContent(viewer, row, isIncluded);
    if (!Object.values(content).flat().some(Boolean)) return [];
    const { id, date, tripId, settled, deletedAt } = row;
    return { id, date, ...content, tripId, settled, deletedAt };
  });
  return { memories };
}
