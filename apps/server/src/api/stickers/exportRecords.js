import sql from "sql-template-tag";

// Stickers belong to the couple, so an export of one's own content has none.
export async function exportStickers(db, viewer, { ownOnly }) {
  if (ownOnly) return {};
  const stickers = await db.query(sql`
    SELECT code, earned_on FROM stickers WHERE couple_id = ${viewer.couple.id}
    ORDER BY earned_on, code`);
  return { stickers };
}
