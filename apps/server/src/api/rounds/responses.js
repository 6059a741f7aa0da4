import sql from "sql-template-tag";
import { refreshHarmony } from "#api/harmony/harmony";
import { getRound } from "#api/rounds/rounds";
import { createConflictError } from "#utils/errors";
import { publishToCouple, publishToUsers } from "#utils/events";

async function finishRound(tx, viewer, id) {
  await tx.query(sql`
    UPDATE rounds SET state = 'finished', finished_at = ${viewer.now} WHERE id = ${id}`);
  const { myResponse, partnerResponse } = await getRound(tx, viewer, id);
  await tx.query(sql`
    UPDATE couples
    SET finished_round_count = finished_round_count + 1,
      matched_round_count = matched_round_count + ${Number(myResponse === partnerResponse)}
    WHERE id = ${viewer.couple.id}`);
  await refreshHarmony(tx, viewer);
}

/** A response can be changed until the partner's arrives. */
export async function submitResponse(tx, viewer, id, { response }) {
  const round = await getRound(tx, viewer, id);
  if (round.state === "skipped") {
    const message = "That one was just skipped. Here’s another.";
    throw createConflictError("round_skipped", message);
  }
  if (round.state === "finished") {
    const isRetry = round.myResponse === response;
    if (isRetry) return round;
    const message = "You’ve both tapped, so this one can’t be changed now.";
    throw createConflictError("round_locked", message);
  }

  await tx.query(sql`
    INSERT INTO round_responses (round_id, user_id, response)
    VALUES (${id}, ${viewer.user.id}, ${viewer.sealer.seal(response)})
    ON CONFLICT (round_id, user_id) DO UPDATE SET response = excluded.response`);
  if (round.partnerResponded) await finishRound(tx, viewer, id);
  await publishToCouple(tx, viewer, {
    id,
    resources: round.partnerResponded ? ["rounds", "today"] : ["rounds"],
  });
  return getRound(tx, viewer, id);
}

/** Skips an open round for both partners and erases its response. Any other round is left as it is. */
export async function skipRound(tx, viewer, id) {
  const round = await getRound(tx, viewer, id);
  if (round.state !== "open") return;
  await tx.query(sql`UPDATE rounds SET state = 'skipped' WHERE id = ${id}`);
  await tx.query(sql`DELETE FROM round_responses WHERE round_id = ${id}`);
  await publishToCouple(tx, viewer, { id, resources: ["rounds"] });
}

export async function markRevealSeen(tx, viewer, id) {
  const round = await getRound(tx, viewer, id);
  if (round.state !== "finished") return;
  await tx.query(sql`
    UPDATE round_responses SET reveal_seen = true
    WHERE round_id = ${id} AND user_id = ${viewer.user.id}`);
  await publishToUsers(tx, [viewer.user.id], { id, resources: ["rounds"] });
}
