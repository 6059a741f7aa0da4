import { hash, randomBytes, randomUUID } from "node:crypto";
import { MINUTE_MS } from "@twomorrow/rules";
import { createApiClient } from "@twomorrow/dev/server/apiClient";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { describe, expect, test } from "vitest";

const server = setUpSuiteServer({ trustedProxyCount: 1 });

function createEmail() {
  return `${randomUUID()}@example.com`;
}

async function requestCode(email = createEmail(), forwardedFor = randomUUID()) {
  const verifier = randomBytes(48).toString("base64url");
  const response = await server.anonymous.request(
    "POST",
    "/auth/code",
    { email, codeChallenge: hash("sha256", verifier, "base64url") },
    { "X-Forwarded-For": forwardedFor },
  );
  const code = server.mailbox.getLatestCode(email.trim().toLowerCase());
  return { response, email, verifier, code };
}

function exchangeCode({ code, verifier }, overrides) {
  const form = new URLSearchParams({
    grant_type: "authorization_code",
    client_id: "twomorrow",
    redirect_uri: "twomorrow://sign-in",
    code,
    code_verifier: verifier,
    ...overrides,
  });
  return server.anonymous.request("POST", "/auth/token", form.toString());
}

async function submitWrongCodes(request, count) {
  const code = request.code === "000000" ? "000001" : "000000";
  for (let index = 0; index < count; index += 1)
    await exchangeCode({ ...request, code });
}

async function signIn(email) {
  const { body } = await exchangeCode(await requestCode(email));
  return createApiClient(server.url, body.access_token).get("/me");
}

async function requestCodeWithLeadingZero() {
  const requests = await Promise.all(
    Array.from({ length: 20 }, () => requestCode()),
  );
  return (
    requests.find(({ code }) => code.startsWith("0")) ??
    requestCodeWithLeadingZero()
  );
}

describe("a sign-in code", () => {
  test("is exchanged for a 256-bit token", async () => {
    const { body } = await exchangeCode(await requestCode());

    expect(Buffer.from(body.access_token, "base64url")).toHaveLength(32);
  });

  test("needs its leading zeros", async () => {
    const request = await requestCodeWithLeadingZero();

    const shortened = await exchangeCode({
      ...request,
      code: String(Number(request.code)),
    });
    const complete = await exchangeCode(request);

    expect([shortened.status, complete.status]).toEqual([400, 200]);
  });

  test("may be typed with spaces", async () => {
    const request = await requestCode();
    const code = ` ${request.code.slice(0, 3)} ${request.code.slice(3)}`;

    expect((await exchangeCode({ ...request, code })).status).toBe(200);
  });

  test("works once, even in concurrent requests", async () => {
    const request = await requestCode();

    const responses = await Promise.all([
      exchangeCode(request),
      exchangeCode(request),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])("after %i minutes returns %i", async (minuteCount, expectedStatus) => {
    const request = await requestCode();

    server.clock.advanceBy(minuteCount * MINUTE_MS);

    expect((await exchangeCode(request)).status).toBe(expectedStatus);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])("after %i wrong tries returns %i", async (tryCount, expectedStatus) => {
    const request = await requestCode();

    await submitWrongCodes(request, tryCount);

    expect((await exchangeCode(request)).status).toBe(expectedStatus);
  });

  test("is refused with another phone's verifier, in OAuth's error shape", async () => {
    const { code } = await requestCode();

    const { status, body } = await exchangeCode({
      code,
      verifier: "v".repeat(64),
    });

    expect(status).toBe(400);
    expect(body).toMatchObject({
      error: "invalid_grant",
      error_description: body.message,
    });
  });

  test("is refused for another client", async () => {
    const { body } = await exchangeCode(await requestCode(), {
      client_id: "other",
    });

    expect(body.error).toBe("invalid_request");
  });
});

describe("an address", () => {
  test("ignores case and outer spaces", async () => {
    const firstProfile = await signIn("Sam@Example.com ");

    expect((await signIn("sam@example.com")).id).toBe(firstProfile.id);
  });

  test("gets the same reply whether or not it has an account", async () => {
    const { email } = await signIn(createEmail());

    const { response: known } = await requestCode(email);
    const { response: unknown } = await requestCode();

    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  test("cannot carry a mail header", async () => {
    const { response } = await requestCode(
      "a@example.com\r\nBcc: b@example.com",
    );

    expect(response.status).toBe(400);
  });

  test("gets five codes an hour", async () => {
    const email = createEmail();

    const requests = await Promise.all(
      Array.from({ length: 6 }, () => requestCode(email)),
    );

    const statuses = requests.map(({ response }) => response.status);
    expect(statuses.sort()).toEqual([200, 200, 200, 200, 200, 429]);
  });

  test("gets ten wrong tries a day", async () => {
    const email = createEmail();
    await submitWrongCodes(await requestCode(email), 5);
    await submitWrongCodes(await requestCode(email), 5);

    expect((await exchangeCode(await requestCode(email))).status).toBe(429);
  });
});

test("a client address gets 100 codes an hour, whatever it prepends to X-Forwarded-For", async () => {
  const requests = await Promise.all(
    Array.from({ length: 101 }, (_, index) =>
      requestCode(createEmail(), `192.0.2.${index}, 203.0.113.7`),
    ),
  );

  expect(
    requests.filter(({ response }) => response.status === 429),
  ).toHaveLength(1);
});
