import { formatMoney, getShortfallError } from "@twomorrow/rules";
import { useOutbox } from "#hooks/useOutbox";
import { useRecordWrites } from "#hooks/useRecordWrites";
import { computeGoalSums } from "#utils/goalWrites";

const NEW_GOAL_STATE = { savedCents: 0, savedCentsByUser: {}, reached: false };

export function useGoalWrites() {
  const outbox = useOutbox();
  const writes = useRecordWrites({
    kind: "goal",
    label: "Savings goal",
    resource: "goals",
  });

  function buildWrite(goal, kind, request) {
    return {
      kind,
      label: "Savings",
      text: goal.title,
      resources: ["goals"],
      recordKey: goal.id,
      ...request,
    };
  }

  function submitDeposit(goal, { previous, next }, request) {
    const goalChanges = computeGoalSums(goal, previous, next);
    const message = getShortfallError({ ...goal, ...goalChanges });
    if (message) throw new Error(message);

    const { id, cents, note } = next ?? previous;
    const text = [goal.title, formatMoney(cents, goal.currency), note]
      .filter(Boolean)
      .join(" · ");
    const meta = { depositId: id, goalChanges };
    return outbox.submit(
      buildWrite(goal, "deposit", { ...request, text, meta }),
    );
  }

  function createDeposit(goal, body) {
    return submitDeposit(
      goal,
      { next: body },
      { method: "POST", url: `/goals/${goal.id}/deposits`, body },
    );
  }

  function updateDeposit(goal, previous, body) {
    const request = { method: "PATCH", url: `/deposits/${previous.id}`, body };
    return submitDeposit(
      goal,
      { previous, next: { ...previous, ...body } },
      request,
    );
  }

  function deleteDeposit(goal, previous) {
    return submitDeposit(
      goal,
      { previous },
      { method: "DELETE", url: `/deposits/${previous.id}` },
    );
  }

  function markCelebrated(goal) {
    const request = {
      method: "PUT",
      url: `/goals/${goal.id}/celebrated`,
      meta: { goalChanges: { celebrated: true } },
    };
    return outbox.enqueue(buildWrite(goal, "goalCelebration", request));
  }

  return {
    ...writes,
    createRecord: (goal) => writes.createRecord(goal, NEW_GOAL_STATE),
    createDeposit,
    updateDeposit,
    deleteDeposit,
    markCelebrated,
  };
}
