import sql from "sql-template-tag";
import { applyCapsuleLock, isOpened } from "#api/capsules/capsuleLock";
import { buildCapsuleQuery } from "#api/capsules/capsules";

function exportCapsule(viewer, row) {
  const { media, ...capsule } = applyCapsuleLock(viewer, row);
  return { ...capsule, opened: isOpened(row), mediaKey: media?.key ?? null };
}

export async function exportCapsules(db, viewer, { ownOnly }) {
  const rows = await db.query(
    sql`${buildCapsuleQuery(viewer)} ORDER BY open_on, id`,
  );
  const capsules = rows
    .filter((row) => !ownOnly || row.authorId === viewer.user.id)
    .map((row) => exportCapsule(viewer, row));
  return { capsules };
}
