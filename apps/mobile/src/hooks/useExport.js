import * as Linking from "expo-linking";
import { useApiMutation } from "#hooks/useApiMutation";
import { showErrorToast } from "#utils/toasts";

/** Exports the current couple, or the user's own part of the former couple `coupleId`. */
export function useExport(coupleId) {
  const { mutate, isPending, isSuccess } = useApiMutation({
    request: () => ({ method: "POST", url: "/export", data: { coupleId } }),
    // The phone's browser streams the archive to disk, also while the app is closed.
    onSuccess: ({ url }) => Linking.openURL(url),
    onError: showErrorToast,
  });
  return {
    startExport: () => mutate(),
    isPreparing: isPending,
    hasStarted: isSuccess,
  };
}
