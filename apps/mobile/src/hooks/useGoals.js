import { useApiQuery } from "#hooks/useApiQuery";
import { usePagedQuery } from "#hooks/usePagedQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { applyDepositWrite, applyGoalWrite } from "#utils/goalWrites";
import { findById } from "#utils/recordLists";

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
  const listedGoal = findById(useGoals().goals, id);
  const query = useApiQuery({
    queryKey: ["goals", id],
    url: `/goals/${id}`,
    enabled: !listedGoal,
  });
  const fetchedGoals = usePendingWrites(GOAL_WRITE_KINDS).reduce(
    applyGoalWrite,
    query.isSuccess ? [query.data] : [],
  );
  return { query, goal: listedGoal ?? findById(fetchedGoals, id) };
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
