import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useServices } from "#hooks/useServices";
import { showErrorToast } from "#utils/toasts";

/** Captures the view at `viewRef` as a PNG and opens the system's share sheet. */
export function useShareImage() {
  const { captureView, sharing } = useServices();
  const viewRef = useRef(null);
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      sharing.shareFile(await captureView(viewRef), "image/png"),
    onError: () => showErrorToast("The card couldn’t be shared. Try again."),
  });
  return { viewRef, shareImage: () => mutate(), isSharing: isPending };
}
