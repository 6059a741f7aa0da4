import sql from "sql-template-tag";
import { buildRoundQuery, presentRound } from "#api/rounds/rounds";

export async function exportRounds(db, viewer, { ownOnly }) {
  const rows = await db.query(
    sql`${buildRoundQuery(viewer)} AND own.response IS NOT NULL ORDER BY number`,
  );
  const rounds = rows
    .map((row) => presentRound(viewer, row))
    .map(({ prompt, finishedAt, myResponse, partnerResponse }) => ({
      prompt,
      finishedAt,
      myResponse,
      ...(!ownOnly && { partnerResponse }),
    }));
  return { rounds };
}
