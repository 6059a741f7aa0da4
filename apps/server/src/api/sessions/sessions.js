import { randomBytes } from "node:crypto";
import sql from "sql-template-tag";
import { createNotFoundError } from "#utils/errors";
import { CLOSE_CODE_SESSION_ENDED, disconnectSockets } from "#utils/events";
import { hashSessionToken, SESSION_IDLE_TIMEOUT_MS } from "#utils/viewer";

const TOKEN_BYTES = 32;

function getIdleCutoff(now) {
  return new Date(now - SESSION_IDLE_TIMEOUT_MS);
}

export async function createSession(db, { userId, deviceName, now }) {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  await db.query(sql`
    INSERT INTO sessions (user_id, token_hash, device_name, created_at, last_used_at)
    VALUES (${userId}, ${hashSessionToken(token)}, ${deviceName || null}, ${now}, ${now})`);
  return token;
}

export function listSessions(db, viewer) {
  return db.query(sql`
    SELECT id, device_name, created_at, last_used_at, id = ${viewer.sessionId} AS current
    FROM sessions
    WHERE user_id = ${viewer.user.id} AND last_used_at >= ${getIdleCutoff(viewer.now)}
    ORDER BY current DESC, last_used_at DESC`);
}

/** Deletes the viewer's sessions that match `condition` and returns their count. */
function revokeSessions(db, viewer, condition) {
  return db.runTransaction(async (tx) => {
    const sessions = await tx.query(sql`
      DELETE FROM sessions WHERE user_id = ${viewer.user.id} AND ${condition} RETURNING id`);
    for (const session of sessions) {
      await disconnectSockets(tx, {
        userIds: [viewer.user.id],
        sessionId: session.id,
        closeCode: CLOSE_CODE_SESSION_ENDED,
      });
    }
    return sessions.length;
  });
}

export async function revokeSession(db, viewer, sessionId) {
  const revokedCount = await revokeSessions(db, viewer, sql`id = ${sessionId}`);
  if (revokedCount === 0) throw createNotFoundError();
}

export async function revokeOtherSessions(db, viewer) {
  await revokeSessions(db, viewer, sql`id <> ${viewer.sessionId}`);
}

export async function deleteIdleSessions({ db, clock }) {
  await db.query(
    sql`DELETE FROM sessions WHERE last_used_at < ${getIdleCutoff(clock.now())}`,
  );
}
