import { randomInt } from "node:crypto";
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
} from "@twomorrow/rules";
import sql from "sql-template-tag";
import { ApiError } from "#utils/errors";
import { consumeRateLimit } from "#utils/rateLimits";

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const CODES_PER_CLIENT_ADDRESS = {
  name: "codes-per-ip",
  maxCount: 100,
  windowMs: HOUR_MS,
  message:
    "Too many codes were asked for from this network. Try again in an hour.",
};
const CODES_PER_EMAIL = {
  name: "codes-per-email",
  maxCount: 5,
  windowMs: HOUR_MS,
  message: "We’ve sent five codes to this address. Try again in an hour.",
};
const WRONG_CODES_PER_EMAIL = {
  name: "wrong-codes-per-email",
  maxCount: 10,
  windowMs: DAY_MS,
  message: "Too many wrong codes for this address. Try again tomorrow.",
};

function generateCode() {
  const number = randomInt(10 ** SIGN_IN_CODE_LENGTH);
  return String(number).padStart(SIGN_IN_CODE_LENGTH, "0");
}

// Keyed, because a plain hash of six digits is trivial to reverse.
function hashCode(keyring, requestKey, code) {
  return keyring.computeHmac(`code:${requestKey}:${code}`);
}

function createExpiredCodeError() {
  const message = "That code no longer works. Ask for a new one.";
  return new ApiError(400, "invalid_grant", message, "code");
}

function buildCodeMail({ email, code, purpose }) {
  return {
    to: email,
    subject: `${code} is your Twomorrow code`,
    text: [
      `Enter ${code} in Twomorrow to ${purpose}.`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes, on the phone that asked for it.`,
      "If that wasn’t you, there is nothing you need to do.",
    ].join("\n\n"),
  };
}

/** Mails a code that is valid only with `requestKey`. `purpose` completes the mail's sentence. */
export async function sendVerificationCode(
  services,
  { requestKey, email, clientAddress, purpose },
) {
  const { db, clock, keyring, mailer, logger } = services;
  await consumeRateLimit(services, CODES_PER_CLIENT_ADDRESS, clientAddress);
  const refundAttempt = await consumeRateLimit(
    services,
    CODES_PER_EMAIL,
    email,
  );

  const code = generateCode();
  const expiresAt = new Date(
    clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS,
  );
  await db.query(sql`
    INSERT INTO verification_codes (request_key, email, code_hash, expires_at)
    VALUES (${requestKey}, ${email}, ${hashCode(keyring, requestKey, code)}, ${expiresAt})
    ON CONFLICT (request_key) DO UPDATE
    SET email = excluded.email, code_hash = excluded.code_hash,
      expires_at = excluded.expires_at, attempt_count = 0`);

  try {
    await mailer.sendMail(buildCodeMail({ email, code, purpose }));
  } catch (err) {
    logger.error({ err }, "SMTP delivery failed");
    await refundAttempt();
    const message =
      "We couldn’t send the e-mail. Check the address and try again.";
    throw new ApiError(503, "mail_unavailable", message, "email");
  }
}

/** Consumes the code and returns the address that it was mailed to. */
export async function redeemVerificationCode(services, { requestKey, code }) {
  const { db, clock, keyring } = services;
  const request = await db.queryRow(sql`
    UPDATE verification_codes SET attempt_count = attempt_count + 1
    WHERE request_key = ${requestKey} AND expires_at > ${clock.now()}
      AND attempt_count < ${MAX_ATTEMPTS_PER_CODE}
    RETURNING email`);
  if (!request) throw createExpiredCodeError();

  const refundAttempt = await consumeRateLimit(
    services,
    WRONG_CODES_PER_EMAIL,
    request.email,
  );
  const redeemed = await db.queryRow(sql`
    DELETE FROM verification_codes
    WHERE request_key = ${requestKey} AND code_hash = ${hashCode(keyring, requestKey, code)}
    RETURNING email`);
  if (!redeemed) {
    const message = "That code isn’t right. Check the newest e-mail from us.";
    throw new ApiError(400, "invalid_grant", message, "code");
  }
  await refundAttempt();
  return redeemed.email;
}

export async function deleteExpiredCodes({ db, clock }) {
  await db.query(
    sql`DELETE FROM verification_codes WHERE expires_at < ${clock.now()}`,
  );
}
