import { DepositEditor } from "#components/Goals/DepositEditor";
import { GoalBoundary } from "#components/Goals/GoalBoundary";

export default function DepositEditorScreen({ route }) {
  const { goalId, ...props } = route.params;
  return (
    <GoalBoundary id={goalId}>
      {(goal) => <DepositEditor goal={goal} {...props} />}
    </GoalBoundary>
  );
}
