import { create } from "zustand";

const useQueue = create(() => ({ ids: [], pauseCount: 0 }));

/** Hides every celebration until the returned function is called. */
export function pauseCelebrations() {
  useQueue.setState(({ pauseCount }) => ({ pauseCount: pauseCount + 1 }));
  return () =>
    useQueue.setState(({ pauseCount }) => ({ pauseCount: pauseCount - 1 }));
}

/** Keeps `id` in the queue until the returned function is called. */
export function enqueueCelebration(id) {
  useQueue.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () =>
    useQueue.setState(({ ids }) => ({
      ids: ids.filter((queuedId) => queuedId !== id),
    }));
}

export function useIsCurrentCelebration(id) {
  return useQueue(({ ids, pauseCount }) => pauseCount === 0 && ids[0] === id);
}
