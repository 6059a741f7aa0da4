import { useMutation } from "@tanstack/react-query";
import { usePermission } from "#hooks/usePermission";
import { useServices } from "#hooks/useServices";
import { getMediaUri } from "#utils/media/mediaSource";
import { showErrorToast, showToast } from "#utils/toasts";

export function useSaveToGallery() {
  const { files, gallery } = useServices();
  const requestPermission = usePermission("gallerySave");
  return useMutation({
    async mutationFn(media) {
      if (!(await requestPermission())) return;
      await gallery.save(getMediaUri(files, media));
      showToast("Saved to your gallery");
    },
    onError: () =>
      showErrorToast(
        "That couldn’t be saved. Check your connection and free space.",
      ),
  });
}
