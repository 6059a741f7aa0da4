import { timingSafeEqual } from "node:crypto";
import { ApiError, createNotFoundError } from "#utils/errors";

function computeSignature(keyring, path, sessionId, expires) {
  return keyring.computeHmac(JSON.stringify(["url", path, sessionId, expires]));
}

/** The URL names the session by id, never by token, and stops working with that session. */
export function signUrl(
  { keyring, publicUrl },
  { path, sessionId, expiresAt },
) {
  const expires = String(expiresAt.getTime());
  const signature = computeSignature(keyring, path, sessionId, expires);
  return `${publicUrl}${path}?session=${sessionId}&expires=${expires}&signature=${signature}`;
}

/** Returns the id of the session that `path` was signed for, or throws a 404. */
export function verifySignedUrl({ keyring, clock }, path, query) {
  const { session, expires, signature = "" } = query;
  const expected = Buffer.from(
    computeSignature(keyring, path, session, expires),
  );
  const actual = Buffer.from(signature);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw createNotFoundError();
  }
  if (clock.now().getTime() >= Number(expires)) {
    throw new ApiError(404, "link_expired", "This link has expired.");
  }
  return session;
}
