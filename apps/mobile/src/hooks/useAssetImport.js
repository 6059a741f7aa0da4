import { useState } from "react";
import { useMe } from "#hooks/useMe";
import { useServices } from "#hooks/useServices";
import { createLocalFile, findLimitMessage } from "#utils/media/localFiles";

const IMPORT_FAILURE_MESSAGE =
  "A file couldn’t be added. It may be damaged, or your phone may be full.";

/** Turns assets into LocalFiles. `progress` is `{ doneCount, totalCount }` meanwhile. */
export function useAssetImport() {
  const services = useServices();
  const userId = useMe().id;
  const [progress, setProgress] = useState(null);

  /** Resolves to `{ files, errors }`. `loadAsset` turns each of `items` into an asset. */
  async function importAssets(items, loadAsset = (asset) => asset) {
    const files = [];
    const errors = new Set();
    // One at a time, because a decoded photo takes up to 200 MB.
    for (const [doneCount, item] of items.entries()) {
      setProgress({ doneCount, totalCount: items.length });
      try {
        const asset = await loadAsset(item);
        const limitMessage = findLimitMessage(asset);
        if (limitMessage) errors.add(limitMessage);
        else files.push(await createLocalFile(services, userId, asset));
      } catch {
        errors.add(IMPORT_FAILURE_MESSAGE);
      }
    }
    setProgress(null);
    return { files, errors: [...errors] };
  }

  return { importAssets, progress };
}
