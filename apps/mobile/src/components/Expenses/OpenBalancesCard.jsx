import { BalanceText } from "#components/Expenses/BalanceText";
import { Gradient } from "#components/ui/Gradient";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Skeleton } from "#components/ui/Skeleton";
import { Text } from "#components/ui/Text";
import { useOpenBalances } from "#hooks/useSettlement";

export function OpenBalancesCard() {
  return (
    <QueryBoundary
      compact
      query={useOpenBalances()}
      skeleton={<Skeleton className="h-32 rounded-card" />}
    >
      {({ balances }) => (
        <Gradient className="gap-2 overflow-hidden rounded-card bg-brand p-5">
          <Text variant="label" className="text-on-brand">
            All together
          </Text>
          <BalanceText
            balances={balances}
            variant="heading"
            className="text-on-brand"
          />
          <Text variant="caption" className="text-on-brand">
            Open a memory to mark it as settled.
          </Text>
        </Gradient>
      )}
    </QueryBoundary>
  );
}
