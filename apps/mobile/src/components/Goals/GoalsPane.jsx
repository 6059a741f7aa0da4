import { useNavigation } from "@react-navigation/native";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import { GoalCard } from "#components/Goals/GoalCard";
import { GoalCelebration } from "#components/Goals/GoalCelebration";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { useGoals } from "#hooks/useGoals";

export function GoalsPane() {
  const navigation = useNavigation();
  const { query, goals } = useGoals();

  return (
    <>
      <PagedList
        query={query}
        items={goals}
        renderItem={({ item: goal }) => (
          <GoalCard
            goal={goal}
            onPress={() => navigation.navigate("Goal", { id: goal.id })}
          />
        )}
        empty={
          <EmptyState
            icon={PiggyBank}
            title="Save up together"
            message="A sofa, a summer away, a rainy day. Set a target and note what each of you puts aside."
            actionLabel="Set your first goal"
            onAction={() => navigation.navigate("GoalEditor")}
          />
        }
      />
      <GoalCelebration goals={goals} />
    </>
  );
}
