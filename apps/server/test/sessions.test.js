import { DAY_MS } from "@twomorrow/rules";
import { createCouple, createUser } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import sql from "sql-template-tag";
import { beforeEach, expect, test } from "vitest";

const server = setUpSuiteServer();
let phone, tablet;

beforeEach(async () => {
  phone = await createUser(server);
  tablet = await createUser(server, { email: phone.email });
});

async function getProfileStatus(client) {
  return (await client.request("GET", "/me")).status;
}

test("a signed URL holds no token", async () => {
  const { alex } = await createCouple(server);

  expect((await alex.post("/export")).url).not.toContain(alex.token);
});

test("tokens are stored hashed", async () => {
  const rows = await server.db.query(sql`SELECT * FROM sessions`);

  expect(JSON.stringify(rows)).not.toContain(phone.token);
});

test("a session lapses after 180 idle days, and use renews it", async () => {
  server.clock.advanceBy(179 * DAY_MS);
  await phone.get("/me");

  server.clock.advanceBy(2 * DAY_MS);

  expect([
    await getProfileStatus(phone),
    await getProfileStatus(tablet),
  ]).toEqual([200, 401]);
});

test("the list puts the current session first", async () => {
  const { sessions } = await phone.get("/sessions");

  expect(sessions.map((session) => session.current)).toEqual([true, false]);
});

test("signing out ends only the current session", async () => {
  await phone.delete("/sessions/current");

  expect([
    await getProfileStatus(phone),
    await getProfileStatus(tablet),
  ]).toEqual([401, 200]);
});

test("signing out everywhere else keeps the current session", async () => {
  await phone.delete("/sessions/others");

  expect([
    await getProfileStatus(phone),
    await getProfileStatus(tablet),
  ]).toEqual([200, 401]);
});

test("revoking a session closes only its socket", async () => {
  const phoneSocket = await openSocket(server, phone);
  const tabletSocket = await openSocket(server, tablet);

  await phone.delete("/sessions/others");

  expect(await tabletSocket.closeCode).toBe(4401);
  phoneSocket.sendMessage({ type: "ping" });
  expect(await phoneSocket.waitForEvent("pong")).toEqual({ type: "pong" });
});

test("a socket with an unknown token is closed", async () => {
  const socket = await openSocket(server, { token: "unknown" });

  expect(await socket.closeCode).toBe(4401);
});

test("a socket is told the server's time", async () => {
  const socket = await openSocket(server, phone);

  expect(socket.readyMessage).toEqual({
    type: "ready",
    now: expect.stringMatching(/^2027-03-10T11:.*Z$/),
  });
});
