import pg from "pg";
import { EVENT_CHANNEL } from "#utils/events";

const RECONNECT_DELAY_MS = 500;

/**
 * Holds the LISTEN connection and returns a function that stops it.
 * Notifications sent while it is down are lost, hence `onReconnect`.
 */
export async function startEventListener({
  databaseUrl,
  logger,
  onNotification,
  onReconnect,
}) {
  let client;
  let reconnectTimer;
  let isStopped = false;

  function logError(err) {
    logger.warn({ err }, "LISTEN connection failed");
  }

  async function connectClient() {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on("error", logError);
    client.on("end", scheduleReconnect);
    client.on("notification", ({ payload }) =>
      onNotification(JSON.parse(payload)),
    );
    await client.connect();
    await client.query(`LISTEN ${EVENT_CHANNEL}`);
  }

  // A failed attempt also emits "end", which schedules the next one.
  function scheduleReconnect() {
    if (isStopped) return;
    reconnectTimer = setTimeout(
      () => connectClient().then(onReconnect, logError),
      RECONNECT_DELAY_MS,
    );
  }

  await connectClient();
  return async function stopEventListener() {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}
