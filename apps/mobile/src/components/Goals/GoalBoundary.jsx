import PiggyBank from "lucide-react-native/icons/piggy-bank";
import { RecordFallback } from "#components/Record/RecordFallback";
import { useGoal } from "#hooks/useGoals";

/** Renders `children(goal)` with the goal's current sums, or a screen that says why it cannot. */
export function GoalBoundary({ id, children }) {
  const { query, goal } = useGoal(id);
  if (goal) return children(goal);
  return (
    <RecordFallback
      screenTitle="Savings goal"
      query={query}
      isDeleted={query.error?.status === 404}
      icon={PiggyBank}
      title="This goal was deleted"
      message="There’s room for a new one whenever you like."
    />
  );
}
