import { useApiQuery } from "#hooks/useApiQuery";
import { useNow } from "#hooks/useNow";
import { usePagedQuery } from "#hooks/usePagedQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";
import {
  applyCapsuleWrite,
  applyReadiness,
  CAPSULE_WRITE_KIND,
} from "#utils/capsules";

function useCapsulePages(seen) {
  return usePagedQuery({
    queryKey: ["capsules", { seen }],
    url: "/capsules",
    field: "capsules",
    params: { seen },
  });
}

/** The capsules that the user has not seen opened, soonest first. */
export function useWaitingCapsules() {
  const now = useNow();
  const query = useCapsulePages(false);
  const capsules = usePendingWrites(CAPSULE_WRITE_KIND)
    .reduce(applyCapsuleWrite, query.items)
    .map((capsule) => applyReadiness(capsule, now));
  return { query, capsules };
}

export function useOpenedCapsules() {
  const query = useCapsulePages(true);
  return { query, capsules: query.items };
}

/** Keeps `listedCapsule` up to date. Returns null once it is deleted. */
export function useCapsule(listedCapsule) {
  const now = useNow();
  const { data = listedCapsule, error } = useApiQuery({
    queryKey: ["capsules", listedCapsule.id],
    url: `/capsules/${listedCapsule.id}`,
    persist: false,
  });
  if (error?.status === 404) return null;
  // Opening is final, and the list can learn of it first.
  const isOutdated =
    listedCapsule.state === "opened" && data.state !== "opened";
  return isOutdated ? listedCapsule : applyReadiness(data, now);
}
