import { useApiMutation } from "#hooks/useApiMutation";
import { useApiQuery } from "#hooks/useApiQuery";
import { confirmAction } from "#utils/confirm";
import { showErrorToast } from "#utils/toasts";

export function useSessions() {
  const query = useApiQuery({
    queryKey: ["sessions"],
    url: "/sessions",
    staleTime: 0,
  });
  const { mutate, isPending } = useApiMutation({
    request: (sessionId) => ({
      method: "DELETE",
      url: `/sessions/${sessionId}`,
    }),
    resources: ["sessions"],
    onError: showErrorToast,
  });

  async function revokeSession(sessionId, description) {
    const isConfirmed = await confirmAction({
      title: `Sign out ${description}?`,
      message: "Getting back in takes a new code, sent to your e-mail.",
      confirmLabel: "Sign out",
      destructive: true,
    });
    if (isConfirmed) mutate(sessionId);
  }

  return {
    query,
    isRevoking: isPending,
    revokeSession,
    revokeOtherSessions: () => revokeSession("others", "everywhere else"),
  };
}
