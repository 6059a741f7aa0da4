import { useDataLayer } from "#hooks/useDataLayer";

export function useApi() {
  return useDataLayer().api;
}
