import { useNavigation } from "@react-navigation/native";
import PiggyBank from "lucide-react-native/icons/piggy-bank";
import Plus from "lucide-react-native/icons/plus";
import { GoalCard } from "#components/Goals/GoalCard";
import { GoalCelebration } from "#components/Goals/GoalCelebration";
import { Button } from "#components/ui/Button";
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
          />
        }
      />
      <Button
        label="Add a goal"
        icon={Plus}
        onPress={() => navigation.navigate("GoalEditor")}
        className="mx-4 mb-3 mt-2"
      />
      <GoalCelebration goals={goals} />
    </>
  );
}
