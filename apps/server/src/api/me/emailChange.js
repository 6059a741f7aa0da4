import sql from "sql-template-tag";
import {
  redeemVerificationCode,
  sendVerificationCode,
} from "#api/auth/verificationCodes";
import { createConflictError } from "#utils/errors";
import { publishToUsers } from "#utils/events";

const UNIQUE_VIOLATION = "23505";

export function buildEmailChangeKey(viewer) {
  return `email-change:${viewer.user.id}`;
}

export function sendEmailChangeCode(
  services,
  viewer,
  { email, clientAddress },
) {
  return sendVerificationCode(services, {
    requestKey: buildEmailChangeKey(viewer),
    email,
    clientAddress,
    purpose: "confirm your new address",
  });
}

/** A taken address is reported only after the code has proved that the viewer reads its mail. */
export async function confirmEmailChange(services, viewer, code) {
  const { db } = services;
  const requestKey = buildEmailChangeKey(viewer);
  const email = await redeemVerificationCode(services, { requestKey, code });
  try {
    await db.query(
      sql`UPDATE users SET email = ${email} WHERE id = ${viewer.user.id}`,
    );
  } catch (error) {
    if (error.code !== UNIQUE_VIOLATION) throw error;
    const message = "That address already has a Twomorrow account.";
    throw createConflictError("email_taken", message, "code");
  }
  await publishToUsers(db, [viewer.user.id], { resources: ["me"] });
}
