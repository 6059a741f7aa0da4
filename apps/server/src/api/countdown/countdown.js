import sql from "sql-template-tag";
import { createInputError } from "#utils/errors";
import { publishToCouple } from "#utils/events";

/** A null `meetAt` removes the countdown. */
export async function saveCountdown(tx, viewer, input) {
  const meetAt = input.meetAt && new Date(input.meetAt);
  if (meetAt && meetAt <= viewer.now) {
    throw createInputError("Pick a time that’s still to come.", "meetAt");
  }
  await tx.query(
    sql`UPDATE couples SET meet_at = ${meetAt} WHERE id = ${viewer.couple.id}`,
  );
  await publishToCouple(tx, viewer, { resources: ["today"] });
  return { meetAt };
}
