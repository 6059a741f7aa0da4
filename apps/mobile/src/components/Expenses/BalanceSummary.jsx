import { computeBalances, formatMoney } from "@twomorrow/rules";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Wallet from "lucide-react-native/icons/wallet";
import { View } from "react-native";
import { BalanceText } from "#components/Expenses/BalanceText";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { useMe } from "#hooks/useMe";
import { useTw } from "#hooks/useTw";

export function BalanceSummary({ memory }) {
  const tw = useTw();
  const balances = computeBalances(memory.expenses, useMe().id);
  const totals = balances.map(({ totalCents, currency }) =>
    formatMoney(totalCents, currency),
  );
  return (
    <View
      aria-live="polite"
      style={tw("flex-row items-center gap-3 rounded-field bg-soft p-3")}
    >
      <Icon
        icon={memory.settled ? CircleCheck : Wallet}
        color="accent"
        size={24}
      />
      <View style={tw("flex-1")}>
        {memory.settled ? (
          <Text variant="subheading">All settled</Text>
        ) : (
          <BalanceText balances={balances} variant="subheading" />
        )}
        <Text variant="caption">
          {totals.join(" and ")} in all, split in half
        </Text>
      </View>
    </View>
  );
}
