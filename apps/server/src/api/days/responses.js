import sql, { raw } from "sql-template-tag";
import { getDay } from "#api/days/days";
import { createConflictError } from "#utils/errors";
import { publishToCouple } from "#utils/events";

/** Writes `value` to the viewer's `column` of an unlocked day, unless a later write exists. */
async function saveResponse(tx, viewer, dayId, column, value) {
  const day = await getDay(tx, viewer, dayId);
  if (day.state !== "unlocked") {
    const message = "You can react and reply once you’ve both answered.";
    throw createConflictError("day_locked", message);
  }
  const versionColumn = raw(`${column}_written_at`);
  await tx.query(sql`
    UPDATE answers SET ${raw(column)} = ${value}, ${versionColumn} = ${viewer.writtenAt}
    WHERE day_id = ${dayId} AND user_id = ${viewer.user.id}
      AND ${versionColumn} <= ${viewer.writtenAt}`);
  await publishToCouple(tx, viewer, {
    id: dayId,
    resources: ["today", "days"],
  });
  return getDay(tx, viewer, dayId);
}

/** A null `reaction` removes it. */
export function saveReaction(tx, viewer, dayId, { reaction }) {
  return saveResponse(tx, viewer, dayId, "reaction", reaction);
}

export function saveReply(tx, viewer, dayId, { text }) {
  return saveResponse(tx, viewer, dayId, "reply", viewer.sealer.seal(text));
}

export function deleteReply(tx, viewer, dayId) {
  return saveResponse(tx, viewer, dayId, "reply", null);
}
