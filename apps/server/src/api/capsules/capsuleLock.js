import { getInstantAt } from "#utils/timeZones";

export function getViewerRole(viewer, row) {
  return row.authorId === viewer.user.id ? "author" : "recipient";
}

export function isOpened(row) {
  return row.tappedBy.length === 2;
}

/** The instant at which both partners' local dates have reached `openOn`. */
export function getReadyAt({ user, partner }, { openOn }) {
  const timeZones = [...new Set([user.tz, partner.tz])];
  return new Date(
    Math.max(...timeZones.map((zone) => getInstantAt(openOn, "00:00", zone))),
  );
}

/** A tap keeps a capsule ready even if a partner then travels west. */
export function getCapsuleState(viewer, row) {
  if (isOpened(row)) return "opened";
  const isReady =
    row.tappedBy.length > 0 || viewer.now >= getReadyAt(viewer, row);
  return isReady ? "ready" : "sealed";
}

/** The capsule lock: nobody, the author included, gets the content until both have tapped. */
export function applyCapsuleLock(viewer, row) {
  const { id, authorId, type, openOn, createdAt } = row;
  return {
    id,
    authorId,
    type,
    openOn,
    createdAt,
    body: isOpened(row) ? viewer.sealer.unseal(row.body) : null,
    media: isOpened(row) ? row.media : null,
  };
}
