import Wallet from "lucide-react-native/icons/wallet";
import { BalanceChips } from "#components/Expenses/BalanceChips";
import { OpenBalancesCard } from "#components/Expenses/OpenBalancesCard";
import { MemoryRow } from "#components/Memories/MemoryRow";
import { Card } from "#components/ui/Card";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { Screen } from "#components/ui/Screen";
import { useMemories } from "#hooks/useMemories";

function renderMemory({ item: memory }) {
  return (
    <Card className="gap-2.5">
      <MemoryRow memory={memory} />
      <BalanceChips memory={memory} />
    </Card>
  );
}

export default function UnsettledScreen() {
  const { query, memories } = useMemories({ view: "unsettled" });
  return (
    <Screen
      title="To settle"
      back
      scroll={false}
      refreshing={query.isRefetching}
    >
      <PagedList
        query={query}
        items={memories}
        renderItem={renderMemory}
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
