import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "#hooks/useServices";
import { refetchResources } from "#utils/queryClient";
import { TRANSIENT_QUERY_OPTIONS } from "#utils/queryPersistence";
import { showErrorToast } from "#utils/toasts";

/** For screens that were handed a SubscriptionService. */
export function usePurchase() {
  const { subscription } = useServices();
  const queryClient = useQueryClient();
  const mutationOptions = {
    onError: showErrorToast,
    onSettled: () => refetchResources(queryClient, ["me", "purchase"]),
  };

  const { data: status } = useQuery({
    queryKey: ["purchase"],
    queryFn: () => subscription.getStatus(),
    ...TRANSIENT_QUERY_OPTIONS,
  });
  const purchase = useMutation({
    mutationFn: () => subscription.purchase(),
    ...mutationOptions,
  });
  const restore = useMutation({
    mutationFn: () => subscription.restore(),
    onSuccess({ premiumUntil }) {
      if (!premiumUntil) showErrorToast("We found no purchase to restore.");
    },
    ...mutationOptions,
  });

  return { hasPurchased: Boolean(status?.premiumUntil), purchase, restore };
}
