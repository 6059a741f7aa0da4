import PiggyBank from "lucide-react-native/icons/piggy-bank";
import { EmptyState } from "#components/ui/EmptyState";
import { QueryFallback } from "#components/ui/QueryFallback";
import { Screen } from "#components/ui/Screen";
import { useGoal } from "#hooks/useGoals";

/** Renders `children(goal)` with the goal's current sums, or a screen that says why it cannot. */
export function GoalBoundary({ id, children }) {
  const { query, goal } = useGoal(id);
  if (goal) return children(goal);
  return (
    <Screen title="Savings goal" back>
      {query.error?.status === 404 ? (
        <EmptyState
          icon={PiggyBank}
          title="This goal was deleted"
          message="Go back to see your others."
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
