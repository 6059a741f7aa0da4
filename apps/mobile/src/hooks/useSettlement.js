import { useApiMutation } from "#hooks/useApiMutation";
import { useApiQuery } from "#hooks/useApiQuery";
import { useMemoryWrites } from "#hooks/useMemory";

export function useOpenBalances() {
  return useApiQuery({ queryKey: ["memories", "balances"], url: "/balances" });
}

/** Settling needs the network, and waits for queued expenses, which the server's balance lacks. */
export function useSettlement({ id }) {
  const settlement = useApiMutation({
    request: (expensesVersion) => ({
      method: "PUT",
      url: `/memories/${id}/settlement`,
      data: { expensesVersion },
    }),
    resources: ["memories"],
  });
  const hasPendingExpenses = useMemoryWrites(id).some(
    ({ url, status }) => url.includes("/expenses") && status !== "failed",
  );
  return { settlement, hasPendingExpenses };
}
