import { refetchResources } from "#utils/queryClient";

const INTERVAL_MS = 500;
// One write causes a response and up to two events, none of which should be delayed.
const MAX_IMMEDIATE_COUNT = 4;

/** Limits a burst of changes, such as 50 uploads, to one refetch per interval. */
export function createRefetchThrottle(queryClient) {
  const deferredResources = new Set();
  let callCount = 0;
  let timer = null;

  function stop() {
    clearInterval(timer);
    timer = null;
    callCount = 0;
  }

  function refetchDeferredResources() {
    if (deferredResources.size === 0) return stop();
    refetchResources(queryClient, [...deferredResources]);
    deferredResources.clear();
  }

  /** Always invalidates `resources` at once, because that keeps their sent writes overlaid. */
  function requestRefetch(resources) {
    timer ??= setInterval(refetchDeferredResources, INTERVAL_MS);
    callCount += 1;
    if (callCount <= MAX_IMMEDIATE_COUNT) {
      refetchResources(queryClient, resources);
    } else {
      refetchResources(queryClient, resources, { refetchType: "none" });
      resources.forEach((resource) => deferredResources.add(resource));
    }
  }

  return { requestRefetch, stop };
}
