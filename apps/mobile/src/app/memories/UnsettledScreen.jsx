import Wallet from "lucide-react-native/icons/wallet";
import { BalanceChips } from "#components/Expenses/BalanceChips";
import { OpenBalancesCard } from "#components/Expenses/OpenBalancesCard";
import { MemoryRowList } from "#components/Memories/MemoryRowList";
import { EmptyState } from "#components/ui/EmptyState";
import { Screen } from "#components/ui/Screen";
import { useMemories } from "#hooks/useMemories";

export default function UnsettledScreen() {
  const { query, memories } = useMemories({ view: "unsettled" });
  return (
    <Screen
      title="To settle"
      back
      scroll={false}
      refreshing={query.isRefetching}
    >
      <MemoryRowList
        query={query}
        items={memories}
        RowFooter={BalanceChips}
        header={memories.length > 0 ? <OpenBalancesCard /> : null}
        empty={
          <EmptyState
            icon={Wallet}
            title="All square"
            message="Nothing is waiting to be settled."
          />
        }
      />
    </Screen>
  );
}
