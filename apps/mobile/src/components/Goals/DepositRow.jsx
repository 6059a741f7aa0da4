import { formatMoney } from "@twomorrow/rules";
import { View } from "react-native";
import { AvatarBadge } from "#components/Avatar/AvatarBadge";
import { Card } from "#components/ui/Card";
import { Text } from "#components/ui/Text";
import { useMembers } from "#hooks/useMembers";
import { useTw } from "#hooks/useTw";
import { formatDayMonth } from "#utils/format";

export function DepositRow({ deposit, currency, today, onPress }) {
  const tw = useTw();
  const { userId, cents, date, note } = deposit;
  const member = useMembers().find(({ id }) => id === userId);
  const isWithdrawal = cents < 0;

  return (
    <Card onPress={onPress} className="flex-row items-center py-3">
      <AvatarBadge avatar={member.avatar} />
      <View style={tw("flex-1")}>
        <Text variant="strong">
          {note || (isWithdrawal ? "Withdrawal" : "Deposit")}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {formatDayMonth(date, today)} · {member.name}
        </Text>
      </View>
      <Text
        className={["max-w-[45%] font-black", !isWithdrawal && "text-accent"]}
      >
        {isWithdrawal ? "−" : "+"}
        {formatMoney(Math.abs(cents), currency)}
      </Text>
    </Card>
  );
}
