import { MINUTE_MS } from "@twomorrow/rules";
import {
  createCouple,
  createUser,
  startTestServer,
} from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, onTestFinished, test } from "vitest";

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

async function startSecondServer() {
  const secondServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    clock: server.clock,
  });
  onTestFinished(secondServer.stop);
  return secondServer;
}

test("a nudge reaches the partner's socket on another server", async () => {
  const socket = await openSocket(await startSecondServer(), sam);

  const { id } = await alex.post("/nudges");

  expect((await socket.waitForEvent("nudge")).id).toBe(id);
});

test("a nudge is kept until the partner has seen it", async () => {
  const { id } = await alex.post("/nudges");
  const { nudge } = await sam.get("/today");

  await sam.put(`/nudges/${id}/seen`);

  expect(nudge.id).toBe(id);
  expect(await sam.get("/nudges")).toEqual({ nudge: null });
});

test("concurrent nudges through two servers send one", async () => {
  const alexOnSecondServer = await createUser(await startSecondServer(), {
    email: alex.email,
  });

  const responses = await Promise.all([
    alex.request("POST", "/nudges"),
    alexOnSecondServer.request("POST", "/nudges"),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 429]);
});

test("the limit is per sender", async () => {
  await alex.post("/nudges");

  expect((await sam.request("POST", "/nudges")).status).toBe(200);
});

test("another nudge is accepted after a minute", async () => {
  await alex.post("/nudges");

  server.clock.advanceBy(MINUTE_MS);

  expect((await alex.request("POST", "/nudges")).status).toBe(200);
});
