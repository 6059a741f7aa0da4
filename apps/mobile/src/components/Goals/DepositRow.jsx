import { formatMoney } from "@twomorrow/rules";
import { AmountRow } from "#components/Money/AmountRow";
import { Card } from "#components/ui/Card";
import { useMembers } from "#hooks/useMembers";
import { formatDayMonth } from "#utils/format";

export function DepositRow({ deposit, currency, today, onPress }) {
  const { userId, cents, date, note } = deposit;
  const member = useMembers().find(({ id }) => id === userId);
  const isWithdrawal = cents < 0;

  return (
    <Card className="py-3 pr-3">
      <AmountRow
        avatar={member.avatar}
        title={note || (isWithdrawal ? "Taken out" : "Put aside")}
        subtitle={`${formatDayMonth(date, today)} · ${member.name}`}
        amount={`${isWithdrawal ? "−" : "+"}${formatMoney(Math.abs(cents), currency)}`}
        amountClassName={!isWithdrawal && "text-accent"}
        onPress={onPress}
      />
    </Card>
  );
}
