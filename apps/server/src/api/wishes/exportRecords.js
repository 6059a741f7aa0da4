import sql, { empty } from "sql-template-tag";
import { presentWish } from "#api/wishes/wishes";

export async function exportWishes(db, viewer, { ownOnly }) {
  const rows = await db.query(sql`
    SELECT * FROM wishes
    WHERE couple_id = ${viewer.couple.id} ${ownOnly ? sql`AND author_id = ${viewer.user.id}` : empty}
    ORDER BY created_at, id`);
  return { wishes: rows.map((row) => presentWish(viewer, row)) };
}
