import { GoalBoundary } from "#components/Goals/GoalBoundary";
import { GoalDetail } from "#components/Goals/GoalDetail";

export default function GoalScreen({ route }) {
  return (
    <GoalBoundary id={route.params.id}>
      {(goal) => <GoalDetail goal={goal} />}
    </GoalBoundary>
  );
}
