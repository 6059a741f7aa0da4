import { useDataLayer } from "#hooks/useDataLayer";

export function useOutbox() {
  return useDataLayer().outbox;
}
