import { HOUR_MS } from "@twomorrow/rules";
import { createCouple, createUser } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";

const server = setUpSuiteServer();
let inviter, joiner, code;

beforeEach(async () => {
  inviter = await createUser(server);
  joiner = await createUser(server);
  ({ code } = await inviter.post("/couple/invite"));
});

function submitCode(user, typedCode) {
  return user.request("POST", "/couple/join", { code: typedCode });
}

test("codes have six characters and no look-alikes", async () => {
  for (let index = 0; index < 40; index += 1) {
    const invite = await inviter.post("/couple/invite");
    expect(invite.code).toMatch(/^[^01OIL]{6}$/);
  }
});

test("a code ignores case, spaces and dashes", async () => {
  const typedCode = ` ${code.slice(0, 3)} – ${code.slice(3)} `.toLowerCase();

  await submitCode(joiner, typedCode);

  expect((await inviter.get("/me")).couple.partner.id).toBe(joiner.id);
});

test("the waiting partner is told over the socket", async () => {
  const socket = await openSocket(server, inviter);

  const { body } = await submitCode(joiner, code);

  expect((await socket.waitForEvent("paired")).id).toBe(body.coupleId);
});

test.each([
  [47, undefined],
  [48, "code_expired"],
])(
  "a code that is %i hours old gives the error %s",
  async (hourCount, expectedError) => {
    server.clock.advanceBy(hourCount * HOUR_MS);

    expect((await submitCode(joiner, code)).body.error).toBe(expectedError);
  },
);

test("renewing invalidates the previous code", async () => {
  await inviter.post("/couple/invite");

  expect((await submitCode(joiner, code)).body.error).toBe("unknown_code");
});

test("one's own code is refused", async () => {
  expect((await submitCode(inviter, code)).body.error).toBe("own_code");
});

test("ten wrong tries block even the right code", async () => {
  for (let index = 0; index < 10; index += 1)
    await submitCode(joiner, "000000");

  expect((await submitCode(joiner, code)).status).toBe(429);
});

test("nobody invites or joins without an adult birth date", async () => {
  const user = await createUser(server, { birthDate: undefined });

  const responses = [
    await user.request("POST", "/couple/invite"),
    await submitCode(user, code),
  ];

  expect(responses.map(({ body }) => body.error)).toEqual([
    "birth_date_required",
    "birth_date_required",
  ]);
});

test("a paired user cannot join another", async () => {
  const { alex } = await createCouple(server);

  expect((await submitCode(alex, code)).body.error).toBe("already_paired");
});

test("entering each other's code at once makes one couple and ends both codes", async () => {
  const { code: joinerCode } = await joiner.post("/couple/invite");
  const outsider = await createUser(server);

  const [first, second] = await Promise.all([
    joiner.post("/couple/join", { code }),
    inviter.post("/couple/join", { code: joinerCode }),
  ]);

  expect(first.coupleId).toBe(second.coupleId);
  expect((await submitCode(outsider, code)).body.error).toBe("code_used");
  expect((await submitCode(outsider, joinerCode)).body.error).toBe("code_used");
});

test("of two people who enter one code, one is told that it was used", async () => {
  const secondJoiner = await createUser(server);

  const responses = await Promise.all([
    submitCode(joiner, code),
    submitCode(secondJoiner, code),
  ]);

  expect(responses.map(({ body }) => body.error).sort()).toEqual([
    "code_used",
    undefined,
  ]);
});
