import { useApiMutation } from "#hooks/useApiMutation";
import { useSignOut } from "#hooks/useSignOut";
import { confirmAction } from "#utils/confirm";
import { showToast } from "#utils/toasts";

export function useDeleteAccount() {
  const { forgetAccount } = useSignOut();
  const { mutate, isPending, error } = useApiMutation({
    request: () => ({ method: "DELETE", url: "/me" }),
    async onSuccess() {
      await forgetAccount();
      showToast("Your account has been deleted.");
    },
  });

  async function deleteAccount() {
    const isConfirmed = await confirmAction({
      title: "Delete your account?",
      message: "This happens straight away and can’t be undone.",
      confirmLabel: "Delete for good",
      cancelLabel: "Keep my account",
      destructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { deleteAccount, isPending, error };
}
