import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import Sprout from "lucide-react-native/icons/sprout";
import { View } from "react-native";
import { DepositRow } from "#components/Goals/DepositRow";
import { GoalCelebration } from "#components/Goals/GoalCelebration";
import { GoalSummary } from "#components/Goals/GoalSummary";
import { Button } from "#components/ui/Button";
import { EmptyState } from "#components/ui/EmptyState";
import { IconButton } from "#components/ui/IconButton";
import { PagedList } from "#components/ui/PagedList";
import { Screen } from "#components/ui/Screen";
import { Section } from "#components/ui/Section";
import { useDeposits } from "#hooks/useGoals";
import { useLocalDate } from "#hooks/useNow";
import { useTw } from "#hooks/useTw";

export function GoalDetail({ goal }) {
  const tw = useTw();
  const navigation = useNavigation();
  const today = useLocalDate();
  const { query, deposits } = useDeposits(goal.id);

  function openDepositEditor(params) {
    navigation.navigate("DepositEditor", { goalId: goal.id, ...params });
  }

  function renderDeposit({ item: deposit }) {
    return (
      <DepositRow
        deposit={deposit}
        currency={goal.currency}
        today={today}
        onPress={() =>
          openDepositEditor({ deposit, isWithdrawal: deposit.cents < 0 })
        }
      />
    );
  }

  return (
    <Screen
      title="Savings goal"
      back
      scroll={false}
      refreshing={query.isRefetching}
      actions={
        <IconButton
          icon={Pencil}
          label="Edit goal"
          onPress={() => navigation.navigate("GoalEditor", { goal })}
        />
      }
      footer={
        <View style={tw("flex-row flex-wrap gap-2")}>
          {goal.savedCents > 0 && (
            <Button
              label="Take out"
              variant="soft"
              className="grow"
              onPress={() => openDepositEditor({ isWithdrawal: true })}
            />
          )}
          <Button
            label="Add money"
            icon={Plus}
            className="grow"
            onPress={() => openDepositEditor()}
          />
        </View>
      }
    >
      <PagedList
        query={query}
        items={deposits}
        renderItem={renderDeposit}
        className="gap-2"
        header={
          <>
            <GoalSummary goal={goal} />
            {deposits.length > 0 && (
              <Section title="History" className="mt-2" />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={Sprout}
            title="Every bit counts"
            message="Note the first amount you put aside, however small."
          />
        }
      />
      <GoalCelebration goals={[goal]} />
    </Screen>
  );
}
