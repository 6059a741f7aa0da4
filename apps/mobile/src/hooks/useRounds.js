import { useApiMutation } from "#hooks/useApiMutation";
import { useApiQuery } from "#hooks/useApiQuery";
import { useWindowedQuery } from "#hooks/useWindowedQuery";
import { showErrorToast } from "#utils/toasts";

export function useCurrentRound() {
  return useApiQuery({
    queryKey: ["rounds", "current"],
    url: "/rounds/current",
  });
}

export function useRoundHistory() {
  return useWindowedQuery({
    queryKey: ["rounds", "history"],
    url: "/rounds",
    field: "rounds",
  });
}

function useRoundMutation(method, url) {
  return useApiMutation({
    request: (data) => ({ method, url, data }),
    resources: ["rounds"],
    onError: showErrorToast,
  });
}

/** Each of these decides what the partner sees next, so none is queued offline. */
export function useRoundMutations({ id }) {
  return {
    responseMutation: useRoundMutation("PUT", `/rounds/${id}/response`),
    skipMutation: useRoundMutation("POST", `/rounds/${id}/skip`),
    seenMutation: useRoundMutation("PUT", `/rounds/${id}/seen`),
  };
}
