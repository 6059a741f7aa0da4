import { computeBalances } from "@twomorrow/rules";
import Check from "lucide-react-native/icons/check";
import Wallet from "lucide-react-native/icons/wallet";
import { Chip } from "#components/ui/Chip";
import { useCouple } from "#hooks/useCouple";
import { useMe } from "#hooks/useMe";
import { describeBalances } from "#utils/memories/descriptions";

export function BalanceChips({ memory }) {
  const balances = computeBalances(memory.expenses, useMe().id);
  const { partner } = useCouple();
  if (memory.settled) return <Chip icon={Check} label="Settled" />;
  return describeBalances(balances, partner.name).map((sentence) => (
    <Chip key={sentence} icon={Wallet} label={sentence} />
  ));
}
