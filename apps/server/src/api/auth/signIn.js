import { hash } from "node:crypto";
import { DEFAULT_AVATAR } from "@twomorrow/rules";
import sql from "sql-template-tag";
import {
  redeemVerificationCode,
  sendVerificationCode,
} from "#api/auth/verificationCodes";
import { createSession } from "#api/sessions/sessions";

function buildRequestKey(codeChallenge) {
  return `sign-in:${codeChallenge}`;
}

export function sendSignInCode(
  services,
  { email, codeChallenge, clientAddress },
) {
  return sendVerificationCode(services, {
    requestKey: buildRequestKey(codeChallenge),
    email,
    clientAddress,
    purpose: "sign in",
  });
}

/** Returns a session token for the verified `email`, creating its account on first use. */
export async function signInVerifiedEmail(
  { db, clock },
  { email, deviceName },
) {
  const now = clock.now();
  const user = await db.queryRow(sql`
    INSERT INTO users (email, avatar, created_at) VALUES (${email}, ${DEFAULT_AVATAR}, ${now})
    ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
    RETURNING id`);
  return createSession(db, { userId: user.id, deviceName, now });
}

export async function exchangeSignInCode(
  services,
  { code, codeVerifier, deviceName },
) {
  const codeChallenge = hash("sha256", codeVerifier, "base64url");
  const email = await redeemVerificationCode(services, {
    requestKey: buildRequestKey(codeChallenge),
    code,
  });
  return signInVerifiedEmail(services, { email, deviceName });
}
