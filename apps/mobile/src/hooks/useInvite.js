import { useEffect } from "react";
import { useApiMutation } from "#hooks/useApiMutation";
import { useApiQuery } from "#hooks/useApiQuery";
import { useNow } from "#hooks/useNow";
import { showErrorToast } from "#utils/toasts";

/** The user's invite. The first visit without a valid code creates one. */
export function useInvite() {
  const now = useNow();
  const query = useApiQuery({
    queryKey: ["invite"],
    url: "/couple/invite",
    persist: false,
    gcTime: 0,
  });
  const { mutate, isIdle, isPending } = useApiMutation({
    request: () => ({ method: "POST", url: "/couple/invite" }),
    resources: ["invite"],
    onError: showErrorToast,
  });
  const needsFirstCode = isIdle && query.data?.code === null;

  useEffect(() => {
    if (needsFirstCode) mutate();
  }, [mutate, needsFirstCode]);

  return {
    query,
    isValid: Date.parse(query.data?.expiresAt) > now.getTime(),
    isRenewing: isPending || needsFirstCode,
    renewInvite: () => mutate(),
  };
}
