import { View } from "react-native";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useTw } from "#hooks/useTw";
import { describeBalances } from "#utils/memories/descriptions";

export function BalanceText({ balances, ...textProps }) {
  const tw = useTw();
  const { partner } = useCouple();
  return (
    <View style={tw("gap-1.5")}>
      {describeBalances(balances, partner.name).map((sentence) => (
        <Text key={sentence} {...textProps}>
          {sentence}
        </Text>
      ))}
    </View>
  );
}
