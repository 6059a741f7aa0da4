import Wallet from "lucide-react-native/icons/wallet";
import { BalanceChips } from "#components/Expenses/BalanceChips";
import { OpenBalancesCard } from "#components/Expenses/OpenBalancesCard";
import { FilteredMemories } from "#components/Memories/FilteredMemories";
import { EmptyState } from "#components/ui/EmptyState";

export default function UnsettledScreen() {
  return (
    <FilteredMemories
      title="To settle"
      view="unsettled"
      RowFooter={BalanceChips}
      summary={<OpenBalancesCard />}
      empty={
        <EmptyState
          icon={Wallet}
          title="All square"
          message="Nothing is waiting to be settled."
        />
      }
    />
  );
}
