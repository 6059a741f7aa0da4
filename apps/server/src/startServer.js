import { once } from "node:events";
import { serve } from "@hono/node-server";
import { HOUR_MS, MINUTE_MS } from "@twomorrow/rules";
import { startSocketServer } from "#api/socket/socketServer";
import { connectDatabase } from "#utils/database";
import { createKeyring } from "#utils/sealing";
import { createApp } from "./createApp.js";
import { prepareDatabase } from "./prepareDatabase.js";

const SHUTDOWN_TIMEOUT_MS = 8000;
// Node's default of five minutes would cut off a large video on a slow connection.
const REQUEST_TIMEOUT_MS = 3 * HOUR_MS;
const IDLE_SOCKET_TIMEOUT_MS = 2 * MINUTE_MS;

/** Migrates the database, then serves HTTP and the socket. The entry point hands in the rest. */
export async function startServer({
  databaseUrl,
  secretKey,
  host,
  port,
  publicUrl,
  trustedProxyCount = 0,
  clock,
  mailer,
  mediaStore,
  logger,
  extraRoutes,
}) {
  const db = connectDatabase(databaseUrl, logger);
  const keyring = createKeyring(secretKey);
  const services = {
    db,
    keyring,
    clock,
    mailer,
    mediaStore,
    logger,
    publicUrl,
    trustedProxyCount,
  };
  try {
    await prepareDatabase(services);
  } catch (error) {
    await db.pool.end();
    throw error;
  }

  const app = createApp(services, extraRoutes);
  const httpServer = serve({
    fetch: app.fetch,
    hostname: host,
    port,
    serverOptions: { requestTimeout: REQUEST_TIMEOUT_MS },
  });
  httpServer.setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  await once(httpServer, "listening");
  const url = `http://${host}:${httpServer.address().port}`;
  services.publicUrl ??= url;
  const stopSocketServer = await startSocketServer(
    services,
    httpServer,
    databaseUrl,
  );

  /** Refuses new connections and gives running requests SHUTDOWN_TIMEOUT_MS to finish. */
  async function stop() {
    const closed = once(httpServer.close(), "close");
    const timer = setTimeout(
      () => httpServer.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await stopSocketServer();
    await closed;
    clearTimeout(timer);
    await db.pool.end();
  }

  return { url, app, services, stop };
}
