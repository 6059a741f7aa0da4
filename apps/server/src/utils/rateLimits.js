import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import sql from "sql-template-tag";
import { ApiError } from "#utils/errors";

/**
 * Counts one attempt by `subject` against `limit` (`{ name, maxCount, windowMs, message }`), or
 * throws a 429. Returns a function that refunds the attempt: counting before the check and
 * refunding a success keeps concurrent wrong guesses within the limit.
 * It uses a pool connection of its own, so never call it inside a transaction.
 */
export async function consumeRateLimit({ db, keyring }, limit, subject) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowMs / 1000,
  });
  // The table outlives a deleted account, so it holds no address or id.
  const key = keyring.computeHmac(`rate-limit:${subject}`);
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(429, "rate_limited", limit.message);
  }
  return () => limiter.reward(key);
}

export async function deleteExpiredRateLimits({ db }) {
  // The limiter reads the system clock, not the clock service.
  await db.query(sql`DELETE FROM rate_limits WHERE expire < ${Date.now()}`);
}
