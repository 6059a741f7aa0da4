import { useMutation } from "@tanstack/react-query";
import { useServices } from "#hooks/useServices";
import { useUpdateProfile } from "#hooks/useUpdateProfile";
import { showErrorToast } from "#utils/toasts";

export const DEFAULT_REMINDER_TIME = "20:00";

/** Asks for permission and, if granted, saves the push token with `profileChanges`. Resolves to `granted`. */
export function useEnableNotifications() {
  const { push } = useServices();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  return useMutation({
    async mutationFn(profileChanges) {
      const { granted, token } = await push.register();
      if (granted) await updateProfile({ ...profileChanges, pushToken: token });
      return granted;
    },
    onError: showErrorToast,
  });
}
