import { useApiMutation } from "#hooks/useApiMutation";
import { useCouple } from "#hooks/useCouple";
import { playSuccessHaptic } from "#utils/haptics";
import { showErrorToast, showToast } from "#utils/toasts";

/** A nudge means "now", so it bypasses the outbox and fails offline. */
export function useSendNudge() {
  const { partner } = useCouple();
  return useApiMutation({
    request: () => ({ method: "POST", url: "/nudges" }),
    onSuccess() {
      playSuccessHaptic();
      showToast(`${partner.name} will know you’re thinking of them.`);
    },
    onError: showErrorToast,
  });
}
