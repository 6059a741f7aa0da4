// Forces an order on concurrent requests, so that a race is tested without timing.
import { EventEmitter, once } from "node:events";
import sql from "sql-template-tag";
import { onTestFinished, vi } from "vitest";

/** Runs `lockStatement` in a transaction, and returns a function that commits it. */
export async function holdLock(server, lockStatement) {
  const client = await server.db.pool.connect();
  // Closing the connection releases the lock of a test that failed.
  onTestFinished(() => client.release(true));
  await client.query("BEGIN");
  await client.query(lockStatement);
  return () => client.query("COMMIT");
}

export async function waitForBlockedQueries(server, expectedCount) {
  let blockedQueries;
  do {
    blockedQueries = await server.db.query(sql`
      SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND backend_type = 'client backend'
        AND wait_event_type = 'Lock'`);
  } while (blockedQueries.length < expectedCount);
}

/** Holds the next call of the async `object[methodName]`, from `paused` until `resume()`. */
export function pauseNextCall(object, methodName) {
  const method = object[methodName];
  const events = new EventEmitter();
  const resume = () => events.emit("resume");
  const spy = vi.spyOn(object, methodName);
  spy.mockImplementationOnce(async (...args) => {
    events.emit("pause");
    await once(events, "resume");
    return method(...args);
  });
  onTestFinished(() => {
    resume();
    spy.mockRestore();
  });
  return { paused: once(events, "pause"), resume };
}
