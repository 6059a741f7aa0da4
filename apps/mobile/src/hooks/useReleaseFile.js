import { useDataLayer } from "#hooks/useDataLayer";

/** Returns a function that deletes a LocalFile, unless a draft or a queued write still holds it. */
export function useReleaseFile() {
  return useDataLayer().releaseFile;
}
