import { randomUUID } from "node:crypto";
import { DEFAULT_AVATAR } from "@twomorrow/rules";
import { createCouple, createUser } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { describe, expect, test } from "vitest";

const server = setUpSuiteServer();

describe("the age check", () => {
  test.each([
    ["2027-06-14T23:30:00-05:00", 400],
    ["2027-06-15T00:30:00-05:00", 200],
  ])(
    "at %s in Chicago returns %i for a birth date of 2009-06-15",
    async (time, expectedStatus) => {
      server.clock.setTime(time);
      const user = await createUser(server, {
        birthDate: undefined,
        tz: "America/Chicago",
      });

      const response = await user.request("PATCH", "/me", {
        birthDate: "2009-06-15",
      });

      expect(response.status).toBe(expectedStatus);
    },
  );

  test("never stores an under-age date", async () => {
    const user = await createUser(server, { birthDate: undefined });

    const { body } = await user.request("PATCH", "/me", {
      birthDate: "2010-03-10",
    });

    expect(body.error).toBe("adults_only");
    expect((await user.get("/me")).birthDate).toBeNull();
  });
});

test("a new account has the default avatar", async () => {
  const user = await createUser(server);

  expect((await user.get("/me")).avatar).toEqual(DEFAULT_AVATAR);
});

test("a change leaves the other fields as they are", async () => {
  const user = await createUser(server);
  const profile = await user.get("/me");

  expect(await user.patch("/me", { name: " Jo " })).toEqual({
    ...profile,
    name: "Jo",
  });
});

test.each([
  { birthDate: "1990-02-30" },
  { tz: "Mars/Olympus" },
  { name: " " },
  { name: 5 },
  { premium: true },
  { avatar: { constructor: "x" } },
])("the change %j is refused", async (changes) => {
  const user = await createUser(server);

  expect((await user.request("PATCH", "/me", changes)).status).toBe(400);
});

test("the partner's profile holds no address or birth date", async () => {
  const { alex } = await createCouple(server);

  const { couple } = await alex.get("/me");

  expect(Object.keys(couple.partner).sort()).toEqual([
    "avatar",
    "id",
    "name",
    "tz",
  ]);
});

test("a new name makes the partner refetch the quiz results", async () => {
  const { alex, sam } = await createCouple(server);
  const socket = await openSocket(server, sam);

  await alex.patch("/me", { name: "Jo" });

  await expect
    .poll(() => socket.events, { timeout: 10_000 })
    .toContainEqual({ type: "changed", resources: ["me", "quizResults"] });
});

describe("a change of address", () => {
  async function requestChange(user, email = `${randomUUID()}@example.com`) {
    await user.post("/me/email/code", { email });
    return { email, code: server.mailbox.getLatestCode(email) };
  }

  test("takes effect with the code mailed to the new address", async () => {
    const user = await createUser(server);
    const { email, code } = await requestChange(user);

    expect((await user.put("/me/email", { code })).email).toBe(email);
  });

  test("refuses another user's code", async () => {
    const { alex, sam } = await createCouple(server);
    const { code } = await requestChange(alex);

    expect((await sam.request("PUT", "/me/email", { code })).status).toBe(400);
  });

  test("reports a taken address only after the code", async () => {
    const { alex, sam } = await createCouple(server);
    const { code } = await requestChange(alex, sam.email);

    const { body } = await alex.request("PUT", "/me/email", { code });

    expect(body.error).toBe("email_taken");
  });
});
