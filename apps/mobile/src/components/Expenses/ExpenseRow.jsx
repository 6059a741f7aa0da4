import { formatMoney } from "@twomorrow/rules";
import { AmountRow } from "#components/Money/AmountRow";
import { useMembers } from "#hooks/useMembers";

export function ExpenseRow({ expense, onPress }) {
  const payer = useMembers().find(({ id }) => id === expense.payerId);
  return (
    <AmountRow
      avatar={payer.avatar}
      title={expense.name}
      subtitle={`${payer.name} paid`}
      amount={formatMoney(expense.amountCents, expense.currency)}
      onPress={onPress}
    />
  );
}
