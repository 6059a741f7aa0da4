import { hash } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { defineBatchQuery } from "#utils/batchQueries";
import { createSessionError } from "#utils/errors";
import { signUrl } from "#utils/signedUrls";

export const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
// Keeps most reads free of writes.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

export const COUPLE_COLUMNS = sql`
  couples.id AS couple_id, couples.wrapped_key, couples.paired_on, couples.premium,
  couples.premium_until, couples.premium_buyer_id, couples.meet_at, couples.rollover_at,
  couples.current_day, couples.streak, couples.best_streak, couples.unlocked_day_count,
  couples.harmony, couples.revision`;

/** Builds `viewer.couple` from a row with COUPLE_COLUMNS. */
export function buildCouple(row, now) {
  return {
    id: row.coupleId,
    pairedOn: row.pairedOn,
    premium: row.premium && row.premiumUntil > now,
    premiumUntil: row.premiumUntil,
    premiumBuyerId: row.premiumBuyerId,
    meetAt: row.meetAt,
    rolloverAt: row.rolloverAt,
    currentDay: row.currentDay,
    streak: row.streak,
    bestStreak: row.bestStreak,
    unlockedDayCount: row.unlockedDayCount,
    harmony: row.harmony,
    revision: row.revision,
  };
}

export function hashSessionToken(token) {
  return hash("sha256", token, "base64url");
}

function buildViewerQuery(sessionCondition) {
  return sql`
    SELECT sessions.id AS session_id, sessions.last_used_at, users.id AS user_id, users.tz,
      partner.id AS partner_id, partner.tz AS partner_tz, ${COUPLE_COLUMNS}
    FROM sessions
    JOIN users ON users.id = sessions.user_id
    LEFT JOIN couples ON couples.id = users.couple_id
    LEFT JOIN users partner ON partner.couple_id = users.couple_id AND partner.id <> users.id
    WHERE ${sessionCondition}`;
}

const VIEWER_BY_TOKEN = defineBatchQuery(
  "viewer_by_token",
  { tokenHash: "text" },
  ({ tokenHash }) => buildViewerQuery(sql`sessions.token_hash = ${tokenHash}`),
);
const VIEWER_BY_SESSION_ID = defineBatchQuery(
  "viewer_by_session_id",
  { sessionId: "uuid" },
  ({ sessionId }) => buildViewerQuery(sql`sessions.id = ${sessionId}`),
);

/** A viewer is who is asking, and when. `partner`, `couple` and `sealer` are null while unpaired. */
async function loadViewer(services, batchQuery, input) {
  const { db, clock, keyring } = services;
  const now = clock.now();
  const [row] = await db.queryInBatch(batchQuery, input);
  if (!row || now - row.lastUsedAt > SESSION_IDLE_TIMEOUT_MS) {
    throw createSessionError();
  }
  const { sessionId } = row;
  if (now - row.lastUsedAt > LAST_USED_RESOLUTION_MS) {
    await db.query(
      sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${sessionId}`,
    );
  }

  const isPaired = row.coupleId !== null;
  return {
    now,
    writtenAt: now,
    sessionId,
    user: { id: row.userId, tz: row.tz },
    partner: isPaired ? { id: row.partnerId, tz: row.partnerTz } : null,
    couple: isPaired ? buildCouple(row, now) : null,
    sealer: isPaired ? keyring.getCoupleSealer(row.wrappedKey) : null,
    signUrl: (path, expiresAt) =>
      signUrl(services, { path, sessionId, expiresAt }),
  };
}

export function loadViewerByToken(services, token) {
  const tokenHash = hashSessionToken(token);
  return loadViewer(services, VIEWER_BY_TOKEN, { tokenHash });
}

export function loadViewerBySessionId(services, sessionId) {
  return loadViewer(services, VIEWER_BY_SESSION_ID, { sessionId });
}
