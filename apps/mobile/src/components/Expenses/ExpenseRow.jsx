import { formatMoney } from "@twomorrow/rules";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Icon } from "#components/ui/Icon";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useMembers } from "#hooks/useMembers";
import { useTw } from "#hooks/useTw";

/** Read-only without `onPress`. */
export function ExpenseRow({ expense, onPress }) {
  const tw = useTw();
  const payer = useMembers().find(({ id }) => id === expense.payerId);
  const Container = onPress ? Touchable : View;
  return (
    <Container
      onPress={onPress}
      style={tw("min-h-11 flex-row items-center gap-2.5")}
    >
      <AvatarBadge avatar={payer.avatar} />
      <View style={tw("flex-1 flex-row flex-wrap items-center gap-x-3")}>
        <View style={tw("min-w-28 flex-1")}>
          <Text variant="strong">{expense.name}</Text>
          <Text variant="caption">{payer.name} paid</Text>
        </View>

        <Text className="font-black">
          {formatMoney(expense.amountCents, expense.currency)}
        </Text>
      </View>
      {onPress && <Icon icon={ChevronRight} color="muted" size={18} />}
    </Container>
  );
}
