import { useApiQuery } from "#hooks/useApiQuery";

export function useToday() {
  return useApiQuery({ queryKey: ["today"], url: "/today" });
}
