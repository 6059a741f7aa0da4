import { computeBalances } from "@twomorrow/rules";
import { Button } from "#components/ui/Button";
import { ErrorText } from "#components/ui/ErrorText";
import { Text } from "#components/ui/Text";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { useServices } from "#hooks/useServices";
import { useSettlement } from "#hooks/useSettlement";
import { confirmAction } from "#utils/confirm";
import { describeBalances } from "#utils/memories/descriptions";

export function SettleButton({ memory }) {
  const { haptics } = useServices();
  const me = useMe();
  const { partner } = useCouple();
  const { settlement, hasPendingExpenses } = useSettlement(memory);

  // The closure keeps the version that the dialog showed, even if a refetch lands meanwhile.
  async function handlePress() {
    const balances = computeBalances(memory.expenses, me.id);
    const isConfirmed = await confirmAction({
      title: "All settled?",
      message: `${describeBalances(balances, partner.name).join(". ")}. Once settled, these expenses can’t be changed.`,
      confirmLabel: "Settled",
      cancelLabel: "Not yet",
    });
    if (!isConfirmed) return;
    settlement.mutate(memory.expensesVersion, {
      onSuccess: haptics.playSuccess,
    });
  }

  if (memory.settled || memory.expenses.length === 0) return null;
  return (
    <>
      <Button
        label="Mark as settled"
        loading={settlement.isPending}
        disabled={hasPendingExpenses}
        onPress={handlePress}
      />
      {hasPendingExpenses && (
        <Text variant="caption" className="text-center">
          You can settle once your changes are sent.
        </Text>
      )}
      <ErrorText>{settlement.error?.message}</ErrorText>
    </>
  );
}
