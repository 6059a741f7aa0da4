import { useApiQuery } from "#hooks/useApiQuery";

/** Whatever moves harmony also changes Today, so the key shares its root. */
export function useHarmony() {
  return useApiQuery({ queryKey: ["today", "harmony"], url: "/harmony" });
}
