import { HOUR_MS } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { restoreFormerCouple } from "#api/couple/formerCouples";
import {
  assertCanPair,
  lockMemberships,
  reloadUser,
} from "#api/couple/membership";
import { computeCoupleDay } from "#utils/coupleDay";
import { ApiError, createConflictError } from "#utils/errors";
import { publishToUsers } from "#utils/events";
import { consumeRateLimit } from "#utils/rateLimits";

const WRONG_INVITE_CODES = {
  name: "wrong-invite-codes",
  maxCount: 10,
  windowMs: HOUR_MS,
  message: "Too many wrong codes. Try again in an hour.",
};

function assertInviteUsable(invite, viewer) {
  if (!invite) {
    const message = "We don’t know that code. Check it with your partner.";
    throw new ApiError(400, "unknown_code", message, "code");
  }
  if (invite.userId === viewer.user.id) {
    const message = "That’s your own code. Enter your partner’s.";
    throw new ApiError(400, "own_code", message, "code");
  }
  if (invite.used) {
    throw createConflictError(
      "code_used",
      "That code was already used.",
      "code",
    );
  }
  if (invite.expiresAt <= viewer.now) {
    const message = "That code has expired. Ask your partner for a new one.";
    throw new ApiError(400, "code_expired", message, "code");
  }
}

async function createCouple(tx, { memberIds, timeZones, wrappedKey, now }) {
  const couple = await tx.queryRow(sql`
    INSERT INTO couples (wrapped_key, paired_on)
    VALUES (${wrappedKey}, ${computeCoupleDay(now, timeZones)})
    RETURNING id`);
  await tx.query(sql`
    INSERT INTO couple_members (couple_id, user_id)
    SELECT ${couple.id}, unnest(${memberIds}::uuid[])`);
  return couple.id;
}

/** Locks the memberships of the viewer and the owner of `code`, and returns the invite as it is then. */
async function lockInvite(tx, viewer, code) {
  const owner = await tx.queryRow(
    sql`SELECT user_id AS id FROM invites WHERE code = ${code}`,
  );
  if (!owner) return undefined;
  await lockMemberships(tx, [viewer.user.id, owner.id]);
  return tx.queryRow(sql`
    SELECT invites.user_id, invites.used, invites.expires_at, users.tz, users.couple_id
    FROM invites JOIN users ON users.id = invites.user_id
    WHERE invites.code = ${code} AND invites.user_id = ${owner.id}`);
}

async function redeemInvite(tx, viewer, { code, keyring }) {
  const invite = await lockInvite(tx, viewer, code);
  const user = await reloadUser(tx, viewer);

  // When both enter each other's code at once, the second request finds them paired.
  const isPairedWithInviter =
    user.coupleId &&
    invite?.coupleId === user.coupleId &&
    invite.userId !== user.id;
  if (isPairedWithInviter) return user.coupleId;
  assertCanPair(user);
  assertInviteUsable(invite, viewer);

  const memberIds = [invite.userId, user.id];
  const coupleId =
    (await restoreFormerCouple(tx, memberIds, viewer.now)) ??
    (await createCouple(tx, {
      memberIds,
      timeZones: [invite.tz, user.tz],
      wrappedKey: keyring.createWrappedKey(),
      now: viewer.now,
    }));
  await tx.query(
    sql`UPDATE users SET couple_id = ${coupleId} WHERE id = ANY(${memberIds})`,
  );
  await tx.query(
    sql`UPDATE invites SET used = true WHERE user_id = ANY(${memberIds})`,
  );
  await publishToUsers(tx, memberIds, {
    type: "paired",
    id: coupleId,
    resources: ["me"],
  });
  return coupleId;
}

/** Pairs the viewer with the owner of the invite `code` and returns the couple's id. */
export async function joinCouple(services, viewer, code) {
  const { db, keyring } = services;
  const refundAttempt = await consumeRateLimit(
    services,
    WRONG_INVITE_CODES,
    viewer.user.id,
  );
  const coupleId = await db.runTransaction((tx) =>
    redeemInvite(tx, viewer, { code, keyring }),
  );
  await refundAttempt();
  return coupleId;
}
