import { setTimeout as sleep } from "node:timers/promises";
import { createApiClient } from "@twomorrow/dev/server/apiClient";
import fc from "fast-check";
import { buildWriteHeaders } from "../../support/server.js";
import { openSocket } from "../../support/socket.js";

const RETRY_DELAY_MS = 50;
const stepArbitrary = fc.record({
  delayMs: fc.nat(150),
  kind: fc.constantFrom("todo", "todo", "todo", "todo", "todo", "answer"),
});

/** A client that follows the app's protocol: retry with one write id, refetch on events and reconnects. */
export async function startSimulatedPhone(servers, user, seed) {
  const { id: dayId } = await user.get("/today");
  const state = {
    acknowledgedTexts: [],
    retryCount: 0,
    sawAnswerEarly: false,
    view: null,
  };
  let requestCount = seed;
  let hasSentAnswer = false;
  let isStopped = false;
  let socket;

  function selectServer() {
    requestCount += 1;
    return servers[requestCount % servers.length];
  }

  async function sendWithRetries(method, path, body, headers) {
    for (;;) {
      const client = createApiClient(selectServer().url, user.token);
      const response = await client
        .request(method, path, body, headers)
        .catch(() => null);
      if (response?.status === 200) return response.body;
      if (response?.status < 500 || isStopped) {
        throw new Error(`${method} ${path} returned ${response?.status}`);
      }
      state.retryCount += 1;
      await sleep(RETRY_DELAY_MS);
    }
  }

  async function fetchTodoTexts(cursor = "") {
    const { todos, nextCursor } = await sendWithRetries(
      "GET",
      `/todos?cursor=${cursor}`,
    );
    const laterTexts = nextCursor ? await fetchTodoTexts(nextCursor) : [];
    return [...todos.map((todo) => todo.text), ...laterTexts].sort();
  }

  async function fetchView() {
    const day = await sendWithRetries("GET", `/days/${dayId}`);
    if (day.partnerAnswer && !hasSentAnswer) state.sawAnswerEarly = true;
    const { streak } = await sendWithRetries("GET", "/today");
    return { dayState: day.state, streak, todoTexts: await fetchTodoTexts() };
  }

  async function followSocket() {
    let isOpen = true;
    let handledEventCount = -1;
    socket = await openSocket(selectServer(), user);
    socket.closeCode.then(() => (isOpen = false));
    while (isOpen && !isStopped) {
      if (handledEventCount < socket.events.length) {
        handledEventCount = socket.events.length;
        state.view = await fetchView();
      }
      await sleep(RETRY_DELAY_MS);
    }
  }

  async function maintainSocket() {
    while (!isStopped) await followSocket().catch(() => sleep(RETRY_DELAY_MS));
  }

  function sendAnswer() {
    hasSentAnswer = true;
    return sendWithRetries(
      "PUT",
      `/days/${dayId}/answer`,
      { text: user.name },
      buildWriteHeaders(Date.now()),
    );
  }

  // The body has no id, so only the write id can prevent a duplicate.
  async function sendTodo() {
    const text = `${user.name} ${state.acknowledgedTexts.length}`;
    await sendWithRetries(
      "POST",
      "/todos",
      { text },
      buildWriteHeaders(Date.now()),
    );
    state.acknowledgedTexts.push(text);
  }

  async function writeUntil(signal) {
    for (const { delayMs, kind } of fc.sample(stepArbitrary, {
      seed,
      numRuns: 300,
    })) {
      if (signal.aborted) break;
      await (kind === "answer" ? sendAnswer() : sendTodo());
      await sleep(delayMs);
    }
    await sendAnswer();
  }

  maintainSocket();
  return {
    state,
    fetchView,
    writeUntil,
    dropSocket: () => socket?.close(),
    stop: () => (isStopped = true),
  };
}
