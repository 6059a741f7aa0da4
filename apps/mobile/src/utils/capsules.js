import { appendIfAbsent, removeById } from "#utils/recordLists";

export const CAPSULE_WRITE_KIND = "capsule";

/** Applies the server's `readyAt`, so that a capsule turns ready on time without a request. */
export function applyReadiness(capsule, now) {
  const isDue =
    capsule.state === "sealed" && Date.parse(capsule.readyAt) <= now;
  return isDue ? { ...capsule, state: "ready" } : capsule;
}

/** Overlays `write` on the waiting list. A deleted capsule leaves it, and so does one marked as seen. */
export function applyCapsuleWrite(
  capsules,
  { method, recordKey, body, userId },
) {
  if (method !== "POST") return removeById(capsules, recordKey);
  const { id, type, openOn } = body;
  const unsentCapsule = {
    id,
    type,
    openOn,
    authorId: userId,
    state: "unsent",
    openedBy: [],
  };
  return [...appendIfAbsent(capsules, unsentCapsule)].sort((first, second) =>
    first.openOn.localeCompare(second.openOn),
  );
}

/** @returns {"unsent" | "sealed" | "ready" | "awaitingMe" | "awaitingPartner" | "opened"} */
export function getCapsuleStatus({ state, openedBy }, userId) {
  if (state !== "ready" || openedBy.length === 0) return state;
  return openedBy.includes(userId) ? "awaitingPartner" : "awaitingMe";
}

export function canTapCapsule(status) {
  return status === "ready" || status === "awaitingMe";
}
