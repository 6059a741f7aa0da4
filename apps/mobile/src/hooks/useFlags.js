import { useApiMutation } from "#hooks/useApiMutation";
import { usePagedQuery } from "#hooks/usePagedQuery";
import { showErrorToast, showToast } from "#utils/toasts";

export function useFlags() {
  return usePagedQuery({ queryKey: ["flags"], url: "/flags", field: "flags" });
}

export function useUndoFlag(flagId) {
  return useApiMutation({
    request: () => ({ method: "DELETE", url: `/flags/${flagId}` }),
    resources: ["flags"],
    onSuccess: () => showToast("That question can come up again."),
    onError: showErrorToast,
  });
}
