import { applyRecordWrite } from "#utils/outbox/applyRecordWrite";

/** The sums of `goal` after `previous` is replaced by `next`; either deposit may be absent. */
export function computeGoalSums(goal, previous, next) {
  const savedCentsByUser = { ...goal.savedCentsByUser };
  if (previous) savedCentsByUser[previous.userId] -= previous.cents;
  if (next)
    savedCentsByUser[next.userId] =
      (savedCentsByUser[next.userId] ?? 0) + next.cents;
  const savedCents = Object.values(savedCentsByUser).reduce(
    (sum, cents) => sum + cents,
    0,
  );
  return { savedCents, savedCentsByUser };
}

/** A deposit's write holds the resulting sums, not a difference, so that it never counts twice. */
export function applyGoalWrite(goals, write) {
  if (write.kind === "goal") return applyRecordWrite(goals, write);
  return applyRecordWrite(goals, {
    ...write,
    method: "PATCH",
    body: write.meta.goalChanges,
  });
}

/** A deposit's write has its goal's `recordKey`, which keeps a withdrawal behind the deposit that funds it. */
export function applyDepositWrite(deposits, { meta, ...write }) {
  return applyRecordWrite(deposits, { ...write, recordKey: meta.depositId });
}
