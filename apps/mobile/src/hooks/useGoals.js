import { useApiQuery } from "#hooks/useApiQuery";
import { usePagedQuery } from "#hooks/usePagedQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { applyDepositWrite, applyGoalWrite } from "#utils/goalWrites";

const GOAL_WRITE_KINDS = ["goal", "deposit", "goalCelebration"];

export function useGoals() {
  const query = usePagedQuery({
    queryKey: ["goals"],
    url: "/goals",
    field: "goals",
  });
  return {
    query,
    goals: usePendingWrites(GOAL_WRITE_KINDS).reduce(
      applyGoalWrite,
      query.items,
    ),
  };
}

/** Takes the goal from the cached list, and fetches it only when no loaded page holds it. */
export function useGoal(id) {
  const listedGoal = useGoals().goals.find((goal) => goal.id === id);
  const query = useApiQuery({
    queryKey: ["goals", id],
    url: `/goals/${id}`,
    enabled: !listedGoal,
  });
  const fetchedGoal = usePendingWrites(GOAL_WRITE_KINDS)
    .reduce(applyGoalWrite, query.isSuccess ? [query.data] : [])
    .find((goal) => goal.id === id);
  return { query, goal: listedGoal ?? fetchedGoal };
}

export function useDeposits(goalId) {
  const query = usePagedQuery({
    queryKey: ["goals", goalId, "deposits"],
    url: `/goals/${goalId}/deposits`,
    field: "deposits",
  });
  const deposits = usePendingWrites("deposit")
    .filter(({ recordKey }) => recordKey === goalId)
    .reduce(applyDepositWrite, query.items);
  return { query, deposits };
}
