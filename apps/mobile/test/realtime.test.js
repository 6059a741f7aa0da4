import { focusManager } from "@tanstack/react-query";
import { advanceTime, startDataLayer } from "./support/dataLayer";

async function connectPhone() {
  const phone = await startDataLayer({
    routes: { "GET /today": {}, "GET /todos": {} },
  });
  const server = phone.services.socketServer;
  server.open();
  server.emit({ type: "ready" });
  phone.mountQuery("today");
  phone.mountQuery("todos");
  await advanceTime();
  const initialRequestCount = phone.listRequests().length;
  const listRefetches = () =>
    phone
      .listRequests()
      .slice(initialRequestCount)
      .map(({ route }) => route);
  return { ...phone, server, listRefetches };
}

test("the token is sent in the first message, not in the URL", async () => {
  const { server } = await connectPhone();
  expect(server.sockets).toMatchObject([
    {
      url: "wss://server.test/socket",
      sentMessages: [{ type: "authenticate", token: "session-token" }],
    },
  ]);
});

test("an event refetches only the resources that it names", async () => {
  const { server, listRefetches } = await connectPhone();
  server.emit({ type: "unlocked", resources: ["today"] });
  await advanceTime();
  expect(listRefetches()).toEqual(["GET /today"]);
});

test("a reconnect refetches everything on screen", async () => {
  const { server, listRefetches } = await connectPhone();
  server.close(1006);
  await advanceTime(1000);
  server.emit({ type: "ready" });
  await advanceTime();
  expect(listRefetches()).toEqual(["GET /today", "GET /todos"]);
});

test("the reconnect delay doubles up to 30 seconds", async () => {
  const { server } = await connectPhone();
  for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const closedAt = Date.now();
    server.close(1006);
    while (server.sockets.at(-1).isClosed) jest.advanceTimersToNextTimer();
    expect(Date.now() - closedAt).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(Date.now() - closedAt).toBeLessThanOrEqual(maxDelayMs);
  }
});

test("an idle connection sends pings and no HTTP request", async () => {
  const { server, listRefetches } = await connectPhone();
  for (let pingIndex = 0; pingIndex < 30; pingIndex += 1) {
    await advanceTime(25_000);
    expect(server.sockets[0].sentMessages.pop()).toEqual({ type: "ping" });
    server.emit({ type: "pong" });
  }
  expect(listRefetches()).toEqual([]);
});

test("an unanswered ping replaces the socket", async () => {
  const { server } = await connectPhone();
  await advanceTime(36_000);
  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("the socket closes in the background and reopens in the foreground", async () => {
  const { server } = await connectPhone();
  focusManager.setFocused(false);
  await advanceTime(60_000);
  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true]);
  focusManager.setFocused(true);
  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test("close code 4401 ends the session without a reconnect", async () => {
  const { server, onSessionEnd } = await connectPhone();
  server.close(4401);
  await advanceTime(60_000);
  expect(onSessionEnd).toHaveBeenCalledTimes(1);
  expect(server.sockets).toHaveLength(1);
});

test("close code 4403 clears the couple's data and reconnects", async () => {
  const { server, queryClient } = await connectPhone();
  server.close(4403);
  await advanceTime(1000);
  expect(queryClient.getQueryData(["today"])).toBeUndefined();
  expect(server.sockets).toHaveLength(2);
});
