import { playRound } from "@twomorrow/dev/demo/games";
import { createCouple } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import sql from "sql-template-tag";
import { beforeEach, expect, test } from "vitest";
import { PROMPTS } from "#api/rounds/prompts";

const server = setUpSuiteServer();
let alex, sam, round, responsePath;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  round = await alex.get("/rounds/current");
  responsePath = `/rounds/${round.id}/response`;
});

async function finishRound() {
  await alex.put(responsePath, { response: true });
  await sam.put(responsePath, { response: false });
}

test("both opening a new round at once get the same one", async () => {
  await playRound([alex, true], [sam, true]);

  const rounds = await Promise.all(
    [alex, sam, alex, sam].map((user) => user.get("/rounds/current")),
  );

  expect(new Set(rounds.map(({ id }) => id)).size).toBe(1);
});

test("one tap stays hidden from the partner", async () => {
  await alex.put(responsePath, { response: true });

  expect(await sam.get("/rounds/current")).toEqual({
    ...round,
    partnerResponded: true,
  });
  expect((await sam.get("/rounds")).rounds).toEqual([]);
});

test("the second tap reveals both", async () => {
  await finishRound();

  expect(await alex.get("/rounds/current")).toMatchObject({
    state: "finished",
    myResponse: true,
    partnerResponse: false,
  });
});

test("a tap reaches the partner's socket as an id only", async () => {
  const socket = await openSocket(server, sam);

  await alex.put(responsePath, { response: true });

  expect(await socket.waitForEvent("changed")).toEqual({
    type: "changed",
    id: round.id,
    resources: ["rounds"],
  });
  socket.close();
});

test("both tapping at once finishes the round", async () => {
  await Promise.all(
    [alex, sam].map((user) => user.put(responsePath, { response: true })),
  );

  expect((await alex.get("/rounds")).rounds).toMatchObject([
    { id: round.id, partnerResponse: true },
  ]);
});

test("a tap can be changed until the reveal", async () => {
  await alex.put(responsePath, { response: false });

  await finishRound();

  expect(await sam.get("/rounds/current")).toMatchObject({
    partnerResponse: true,
  });
});

test("a tap cannot be changed after the reveal", async () => {
  await finishRound();

  expect(
    await alex.request("PUT", responsePath, { response: false }),
  ).toMatchObject({ status: 409, body: { error: "round_locked" } });
});

test("the same tap retried after the reveal succeeds", async () => {
  await finishRound();

  expect(await sam.put(responsePath, { response: false })).toMatchObject({
    state: "finished",
  });
});

test("a reveal waits for the partner who has not seen it", async () => {
  await finishRound();

  await sam.put(`/rounds/${round.id}/seen`);

  expect(await sam.get("/rounds/current")).toMatchObject({ state: "open" });
  expect(await alex.get("/rounds/current")).toMatchObject({ id: round.id });
});

test("both skipping at once replaces the round once", async () => {
  await Promise.all(
    [alex, sam].map((user) => user.post(`/rounds/${round.id}/skip`)),
  );

  const nextRound = await alex.get("/rounds/current");

  expect(nextRound.prompt).not.toBe(round.prompt);
  expect(await sam.get("/rounds/current")).toEqual(nextRound);
});

test("a skip erases the tap that was waiting", async () => {
  await alex.put(responsePath, { response: true });

  await sam.post(`/rounds/${round.id}/skip`);

  expect(
    await server.db.query(
      sql`SELECT FROM round_responses WHERE round_id = ${round.id}`,
    ),
  ).toEqual([]);
});

test("a tap on a skipped round is refused", async () => {
  await sam.post(`/rounds/${round.id}/skip`);

  expect(
    await alex.request("PUT", responsePath, { response: true }),
  ).toMatchObject({ status: 409, body: { error: "round_skipped" } });
});

test("a skip that arrives after the reveal changes nothing", async () => {
  await finishRound();

  await alex.post(`/rounds/${round.id}/skip`);

  expect(await alex.get("/rounds/current")).toMatchObject({
    id: round.id,
    partnerResponse: false,
  });
});

test("an open round is replaced when either partner avoids its topic", async () => {
  const prompt = PROMPTS.find(({ tags }) => tags.includes("money"));
  await server.db.query(
    sql`UPDATE rounds SET prompt_id = ${prompt.id} WHERE id = ${round.id}`,
  );

  await sam.patch("/preferences", { avoidedTopics: ["money"] });

  expect((await alex.get("/rounds/current")).prompt).not.toBe(prompt.text);
});

test("the history pages through finished rounds, newest first", async () => {
  const expectedIds = [];
  for (let index = 0; index < 22; index += 1) {
    expectedIds.unshift((await playRound([alex, true], [sam, true])).id);
  }

  const firstPage = await alex.get("/rounds");
  const lastPage = await alex.get(`/rounds?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.rounds, ...lastPage.rounds].map(({ id }) => id)).toEqual(
    expectedIds,
  );
  expect(lastPage.nextCursor).toBeNull();
});

test.each([{}, { response: "true" }, { response: null }])(
  "the body %j is refused",
  async (body) => {
    expect(await alex.request("PUT", responsePath, body)).toMatchObject({
      status: 400,
    });
  },
);

test("another couple's round is not found", async () => {
  const { alex: stranger } = await createCouple(server);

  expect(
    await stranger.request("PUT", responsePath, { response: true }),
  ).toMatchObject({ status: 404 });
});
