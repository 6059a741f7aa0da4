import { createIntegerField } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { PROMPTS_BY_ID } from "#api/rounds/prompts";
import { createNotFoundError } from "#utils/errors";
import { queryPage } from "#utils/paging";

const MAX_ROUND_NUMBER = 2 ** 31 - 1;
const SORT_KEY = { number: createIntegerField(1, MAX_ROUND_NUMBER) };

/** Selects the couple's rounds for `presentRound`. Callers append further conditions with AND. */
export function buildRoundQuery({ couple, user }) {
  return sql`
    SELECT rounds.*, own.response AS own_response, own.reveal_seen,
      partner.response AS partner_response
    FROM rounds
    LEFT JOIN round_responses own ON own.round_id = rounds.id AND own.user_id = ${user.id}
    LEFT JOIN round_responses partner
      ON partner.round_id = rounds.id AND partner.user_id <> ${user.id}
    WHERE rounds.couple_id = ${couple.id}`;
}

/** The round lock: every reader of a round goes through this function. */
export function presentRound({ sealer }, row) {
  return {
    id: row.id,
    prompt: PROMPTS_BY_ID.get(row.promptId).text,
    state: row.state,
    finishedAt: row.finishedAt,
    myResponse: sealer.unseal(row.ownResponse),
    partnerResponded: row.partnerResponse !== null,
    partnerResponse:
      row.state === "finished" ? sealer.unseal(row.partnerResponse) : null,
  };
}

export async function getRound(db, viewer, id) {
  const row = await db.queryRow(
    sql`${buildRoundQuery(viewer)} AND rounds.id = ${id}`,
  );
  if (!row) throw createNotFoundError();
  return presentRound(viewer, row);
}

export async function listFinishedRounds(db, viewer, cursor) {
  const { rows, nextCursor } = await queryPage(
    db,
    sql`${buildRoundQuery(viewer)} AND state = 'finished'`,
    { sortKey: SORT_KEY, cursor },
  );
  return { rounds: rows.map((row) => presentRound(viewer, row)), nextCursor };
}
