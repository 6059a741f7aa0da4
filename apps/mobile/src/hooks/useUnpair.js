import { useApiMutation } from "#hooks/useApiMutation";
import { confirmAction } from "#utils/confirm";

export function useUnpair(partnerName) {
  const { mutate, isPending, error } = useApiMutation({
    request: () => ({ method: "DELETE", url: "/couple" }),
    resources: ["me"],
  });

  async function unpairCouple() {
    const isConfirmed = await confirmAction({
      title: `Unpair from ${partnerName}?`,
      message: "You both lose access straight away.",
      confirmLabel: "Unpair now",
      cancelLabel: "Stay paired",
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { unpairCouple, isPending, error };
}
