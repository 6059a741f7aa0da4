import sql from "sql-template-tag";

export const EVENT_CHANNEL = "twomorrow_events";
export const CLOSE_CODE_SESSION_ENDED = 4401;
export const CLOSE_CODE_UNPAIRED = 4403;

// PostgreSQL delivers a notification on commit, so a rolled-back write announces nothing.
async function notifyServers(tx, notification) {
  await tx.query(
    sql`SELECT pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(notification)})`,
  );
}

/** Events carry ids only. `resources` names the query keys that the app refetches. */
export function publishToUsers(
  tx,
  userIds,
  { type = "changed", id, resources },
) {
  return notifyServers(tx, { userIds, event: { type, id, resources } });
}

export function publishToCouple(tx, viewer, event) {
  return publishToUsers(tx, [viewer.user.id, viewer.partner.id], event);
}

/** Closes the sockets of `userIds` on every server; only those of `sessionId`, if given. */
export function disconnectSockets(tx, { userIds, sessionId, closeCode }) {
  return notifyServers(tx, { userIds, sessionId, closeCode });
}
