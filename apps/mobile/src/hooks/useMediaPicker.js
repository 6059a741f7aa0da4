import { useAssetImport } from "#hooks/useAssetImport";
import { usePermission } from "#hooks/usePermission";
import { useServices } from "#hooks/useServices";
import { showErrorToast } from "#utils/toasts";

const PICKER_FAILURE = {
  files: [],
  isOverLimit: false,
  errors: ["Your phone couldn’t hand that over. Please try again."],
};

export function useMediaPicker() {
  const {
    picker,
    files: { removeTemporary },
  } = useServices();
  const { importAssets, progress } = useAssetImport();
  const requestCamera = usePermission("camera");

  async function importSelection(pendingAssets, limit) {
    const assets = await pendingAssets.catch(() => null);
    if (!assets) return PICKER_FAILURE;
    const result = await importAssets(assets.slice(0, limit));
    // The picker's full-size copies keep their EXIF data and would outlast a sign-out.
    await Promise.allSettled(assets.map(({ uri }) => removeTemporary(uri)));
    return { ...result, isOverLimit: assets.length > limit };
  }

  /** Resolves to a LocalFile, or to null after a cancellation or a toast. */
  async function importPhoto(pendingAssets) {
    const { files, errors } = await importSelection(pendingAssets, 1);
    errors.forEach((message) => showErrorToast(message));
    return files[0] ?? null;
  }

  /** Resolves to `{ files, isOverLimit, errors }`, with at most `limit` files. */
  function pickMedia({ limit }) {
    // A system picker stops at its limit silently; one extra item lets the app explain it.
    const options = { limit: limit + 1, allowsVideos: true };
    return importSelection(picker.pickFromLibrary(options), limit);
  }

  return {
    progress,
    pickMedia,
    pickPhoto: () =>
      importPhoto(picker.pickFromLibrary({ limit: 1, allowsVideos: false })),
    takePhoto: async () =>
      (await requestCamera()) ? importPhoto(picker.takePhoto()) : null,
    recoverPhoto: () => importPhoto(picker.recoverAssets()),
  };
}
