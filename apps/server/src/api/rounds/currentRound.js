import { hasAvoidedTopic } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { getAvoidedTopics } from "#api/preferences/avoidedTopics";
import { pickPrompt, PROMPTS, PROMPTS_BY_ID } from "#api/rounds/prompts";
import { skipRound } from "#api/rounds/responses";
import { buildRoundQuery, getRound, presentRound } from "#api/rounds/rounds";
import { lockCouple } from "#utils/coupleWrites";

function findOpenRound(db, viewer) {
  return db.queryRow(sql`${buildRoundQuery(viewer)} AND state = 'open'`);
}

function isPlayable(row, avoidedTopics) {
  if (!row) return false;
  return !hasAvoidedTopic(PROMPTS_BY_ID.get(row.promptId), avoidedTopics);
}

async function createRound(tx, viewer, avoidedTopics) {
  const coupleId = viewer.couple.id;
  const { finishedRoundCount } = await tx.queryRow(
    sql`SELECT finished_round_count FROM couples WHERE id = ${coupleId}`,
  );
  const recentRounds = await tx.query(sql`
    SELECT number, prompt_id FROM rounds WHERE couple_id = ${coupleId}
    ORDER BY number DESC LIMIT ${PROMPTS.length}`);
  const prompt = pickPrompt({
    finishedRoundCount,
    avoidedTopics,
    usedPromptIds: recentRounds.map((round) => round.promptId),
    random: Math.random(),
  });
  const { id } = await tx.queryRow(sql`
    INSERT INTO rounds (couple_id, number, prompt_id)
    VALUES (${coupleId}, ${(recentRounds[0]?.number ?? 0) + 1}, ${prompt.id})
    RETURNING id`);
  return getRound(tx, viewer, id);
}

// Reads again under the couple's lock, because the partner may have opened a round meanwhile.
async function ensureOpenRound(tx, viewer) {
  const avoidedTopics = await getAvoidedTopics(tx, viewer);
  const row = await findOpenRound(tx, viewer);
  if (isPlayable(row, avoidedTopics)) return presentRound(viewer, row);
  if (row) await skipRound(tx, viewer, row.id);
  return createRound(tx, viewer, avoidedTopics);
}

/** The finished round whose reveal the viewer has not seen, or else the open one, made on first need. */
export async function getCurrentRound(db, viewer) {
  const finishedRow = await db.queryRow(sql`
    ${buildRoundQuery(viewer)} AND state = 'finished' ORDER BY number DESC LIMIT 1`);
  if (finishedRow && !finishedRow.revealSeen) {
    return presentRound(viewer, finishedRow);
  }
  const openRow = await findOpenRound(db, viewer);
  if (isPlayable(openRow, await getAvoidedTopics(db, viewer))) {
    return presentRound(viewer, openRow);
  }
  return db.runTransaction(async (tx) =>
    ensureOpenRound(tx, await lockCouple(tx, viewer)),
  );
}
