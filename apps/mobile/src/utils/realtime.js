import { focusManager, onlineManager } from "@tanstack/react-query";
import { getBackoffDelay } from "#utils/backoff";

const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const SESSION_ENDED_CLOSE_CODE = 4401;
const UNPAIRED_CLOSE_CODE = 4403;

/** Keeps one authenticated socket open while the app is online and in the foreground. */
export function createRealtime({ services, token, onSessionEnd, onUnpair }) {
  const url = `${services.config.serverUrl.replace(/^http/, "ws")}/socket`;
  const listeners = new Set();
  let socket = null;
  let failureCount = 0;
  // The connection waits for one thing at a time: a response, the next ping or a reconnect.
  let timer;

  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function sendMessage(message) {
    socket.send(JSON.stringify(message));
  }

  function openSocket() {
    socket = services.createSocket(url);
    socket.onopen = () => sendMessage({ type: "authenticate", token });
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = handleClose;
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  function closeSocket() {
    clearTimeout(timer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    closeSocket();
    failureCount += 1;
    setTimer(openSocket, getBackoffDelay(failureCount, MAX_RECONNECT_DELAY_MS));
  }

  function sendPing() {
    setTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    sendMessage({ type: "ping" });
  }

  function handleEvent(event) {
    setTimer(sendPing, PING_INTERVAL_MS);
    if (event.type === "ready") failureCount = 0;
    listeners.forEach((listener) => listener(event));
  }

  function handleClose({ code }) {
    if (code === SESSION_ENDED_CLOSE_CODE) {
      closeSocket();
      onSessionEnd();
      return;
    }
    scheduleReconnect();
    if (code === UNPAIRED_CLOSE_CODE) onUnpair();
  }

  // Backgrounding and network changes kill a socket silently, so it is never reused after one.
  function resetConnection() {
    closeSocket();
    failureCount = 0;
    if (focusManager.isFocused() && onlineManager.isOnline()) openSocket();
  }

  function start() {
    const unsubscribeFocus = focusManager.subscribe(resetConnection);
    const unsubscribeOnline = onlineManager.subscribe(resetConnection);
    resetConnection();
    return () => {
      unsubscribeFocus();
      unsubscribeOnline();
      closeSocket();
    };
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { start, subscribe };
}
