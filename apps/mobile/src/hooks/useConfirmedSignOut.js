import { useSignOut } from "#hooks/useSignOut";
import { confirmAction } from "#utils/confirm";

export function useConfirmedSignOut() {
  const { signOut } = useSignOut();

  return async function confirmSignOut() {
    const isConfirmed = await confirmAction({
      title: "Sign out?",
      message:
        "Anything you haven’t sent stays on this phone until you sign in again.",
      confirmLabel: "Sign out",
    });
    if (isConfirmed) await signOut();
  };
}
