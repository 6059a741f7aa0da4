import { once } from "node:events";
import WebSocket from "ws";

const EVENT_TIMEOUT_MS = 10_000;

/** Opens `user`'s authenticated socket. `events` collects every message after "ready". */
export async function openSocket(server, user) {
  const socket = new WebSocket(`${server.url.replace("http", "ws")}/socket`);
  const events = [];
  const closeCode = new Promise((resolve) => socket.on("close", resolve));
  socket.on("message", (data) => events.push(JSON.parse(data)));

  async function waitForEvent(type) {
    const signal = AbortSignal.timeout(EVENT_TIMEOUT_MS);
    const findEvent = () => events.find((event) => event.type === type);
    while (!findEvent()) await once(socket, "message", { signal });
    return findEvent();
  }

  function sendMessage(message) {
    socket.send(JSON.stringify(message));
  }

  await once(socket, "open");
  sendMessage({ type: "authenticate", token: user.token });
  await Promise.race([once(socket, "message"), closeCode]);
  return {
    readyMessage: events.shift(),
    events,
    closeCode,
    waitForEvent,
    sendMessage,
    close: () => socket.terminate(),
  };
}
