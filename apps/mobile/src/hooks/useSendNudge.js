import { useApiMutation } from "#hooks/useApiMutation";
import { useCouple } from "#hooks/useCouple";
import { useServices } from "#hooks/useServices";
import { showErrorToast, showToast } from "#utils/toasts";

/** A nudge means "now", so it bypasses the outbox and fails offline. */
export function useSendNudge() {
  const { haptics } = useServices();
  const { partner } = useCouple();
  return useApiMutation({
    request: () => ({ method: "POST", url: "/nudges" }),
    onSuccess() {
      haptics.playSuccess();
      showToast(`${partner.name} will know you’re thinking of them.`);
    },
    onError: showErrorToast,
  });
}
