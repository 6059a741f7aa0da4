import { parseJson } from "@twomorrow/rules";
import { WebSocketServer } from "ws";
import { createConnectionRegistry } from "#api/socket/connectionRegistry";
import { ApiError } from "#utils/errors";
import { startEventListener } from "#utils/eventListener";
import { CLOSE_CODE_SESSION_ENDED } from "#utils/events";
import { loadViewerByToken } from "#utils/viewer";

const MAX_MESSAGE_BYTES = 1024;
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_CODE_POLICY_VIOLATION = 1008;
const CLOSE_CODE_RETRY = 1012;

// The token is the first message, because a URL would put it into proxy logs.
function handleConnection(services, registry, socket) {
  const authenticationTimer = setTimeout(
    () => socket.close(CLOSE_CODE_POLICY_VIOLATION),
    AUTHENTICATION_TIMEOUT_MS,
  );
  socket.on("close", () => clearTimeout(authenticationTimer));
  socket.on("error", () => socket.terminate());

  socket.once("message", async (data) => {
    clearTimeout(authenticationTimer);
    const token = parseJson(data)?.token;
    if (typeof token !== "string") {
      socket.close(CLOSE_CODE_POLICY_VIOLATION);
      return;
    }
    try {
      registry.addSocket(socket, await loadViewerByToken(services, token));
      // The app corrects X-Written-At by `now`, in case its own clock is wrong.
      socket.send(JSON.stringify({ type: "ready", now: services.clock.now() }));
    } catch (error) {
      // A database fault must not look like a sign-out.
      const isRefusal = error instanceof ApiError;
      socket.close(isRefusal ? CLOSE_CODE_SESSION_ENDED : CLOSE_CODE_RETRY);
    }
  });

  // Phones cannot see protocol-level pings, so they send their own.
  socket.on("message", (data) => {
    if (parseJson(data)?.type === "ping") {
      socket.send(JSON.stringify({ type: "pong" }));
    }
  });
}

/** Terminates each socket that has not answered the previous ping. */
function startHeartbeat(socketServer) {
  const unansweredSockets = new WeakSet();
  socketServer.on("connection", (socket) => {
    socket.on("pong", () => unansweredSockets.delete(socket));
  });
  return setInterval(() => {
    for (const socket of socketServer.clients) {
      if (unansweredSockets.has(socket)) {
        socket.terminate();
      } else {
        unansweredSockets.add(socket);
        socket.ping();
      }
    }
  }, HEARTBEAT_INTERVAL_MS);
}

/** Serves /socket on `httpServer` and returns a function that stops it. */
export async function startSocketServer(services, httpServer, databaseUrl) {
  const registry = createConnectionRegistry();
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: "/socket",
    maxPayload: MAX_MESSAGE_BYTES,
  });
  socketServer.on("connection", (socket) =>
    handleConnection(services, registry, socket),
  );
  const heartbeatTimer = startHeartbeat(socketServer);

  function terminateSockets() {
    for (const socket of socketServer.clients) socket.terminate();
  }

  const stopEventListener = await startEventListener({
    databaseUrl,
    logger: services.logger,
    onNotification: registry.deliverNotification,
    // Events and revocations may have been missed; a reconnect reauthenticates and refetches.
    onReconnect: terminateSockets,
  });

  return async function stopSocketServer() {
    clearInterval(heartbeatTimer);
    socketServer.close();
    terminateSockets();
    await stopEventListener();
  };
}
