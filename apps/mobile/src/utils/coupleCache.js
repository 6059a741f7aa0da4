import { Image } from "expo-image";
import { resolveConfirmation } from "#utils/confirm";
import { refetchResources } from "#utils/queryClient";

export const ME_QUERY_KEY = ["me"];

export function getCoupleId(queryClient) {
  return queryClient.getQueryData(ME_QUERY_KEY)?.coupleId ?? null;
}

export function removeCoupleQueries(queryClient) {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey[0] !== "me",
  });
}

/** Both outlive a session's screens and can show the couple's content. */
export function clearImagesAndDialog() {
  resolveConfirmation(false);
  return Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Applies an unpairing at once, without waiting for `/me` to confirm it. */
export function markUnpaired(queryClient) {
  if (!getCoupleId(queryClient)) return;
  queryClient.setQueryData(ME_QUERY_KEY, (me) => ({
    ...me,
    coupleId: null,
    couple: null,
  }));
  refetchResources(queryClient, ["me"]);
}

/** Clears a couple's cached data as soon as `me` stops naming it. Returns the unsubscribe function. */
export function clearCacheOnUnpairing(queryClient) {
  let coupleId = getCoupleId(queryClient);
  return queryClient.getQueryCache().subscribe(() => {
    const previousCoupleId = coupleId;
    coupleId = getCoupleId(queryClient);
    if (previousCoupleId && previousCoupleId !== coupleId) {
      removeCoupleQueries(queryClient);
      clearImagesAndDialog();
    }
  });
}
