import path from "node:path";
import { PassThrough } from "node:stream";
import { createApiClient } from "@twomorrow/dev/server/apiClient";
import { afterAll, beforeAll, expect, test } from "vitest";
import { createDeployment } from "../support/deployment.js";
import { createCouple, createUser } from "../support/server.js";
import {
  buildServerEnv,
  SERVER_DIRECTORY,
  spawnCommand,
  spawnScript,
} from "../support/serverProcess.js";

let deployment, server, secondServer;

beforeAll(async () => {
  deployment = await createDeployment({ templateName: "template0" });
  [server, secondServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
});

afterAll(() => deployment.destroy());

async function runScript(fileName, env, args) {
  const child = spawnScript(path.join(SERVER_DIRECTORY, fileName), env, args);
  return { exitCode: await child.exitCode, output: child.getOutput() };
}

test("two servers that start at once on an empty database both serve", async () => {
  for (const { url } of [server, secondServer]) {
    expect(await createApiClient(url).get("/health")).toEqual({ status: "ok" });
  }
});

test("every missing setting is named", async () => {
  const { exitCode, output } = await runScript("index.js", {});

  expect(exitCode).toBe(1);
  expect(output.match(/\w+(?= is not set)/g).sort()).toEqual([
    "DATABASE_URL",
    "MAIL_FROM",
    "MEDIA_DIR",
    "PUBLIC_URL",
    "SECRET_KEY",
    "SMTP_URL",
  ]);
});

test.each([
  ["SECRET_KEY", "abc", "SECRET_KEY must be 64 hex digits"],
  ["SECRET_KEY", "ab".repeat(32), "SECRET_KEY is not the key"],
  ["PUBLIC_URL", "twomorrow.example", "PUBLIC_URL must be a URL"],
  ["MEDIA_DIR", "/dev/null/media", "not a directory"],
  ["TRUST_PROXY", "maybe", "TRUST_PROXY must be the number of proxies"],
])("%s=%s is refused", async (name, value, expectedMessage) => {
  const env = { ...buildServerEnv({ ...deployment, port: 0 }), [name]: value };

  expect(await runScript("index.js", env)).toEqual({
    exitCode: 1,
    output: expect.stringContaining(expectedMessage),
  });
});

test.each([
  ["GET", "/dev"],
  ["GET", "/dev/clock"],
  ["POST", "/dev/login"],
  ["POST", "/dev/subscription"],
])("%s %s does not exist", async (method, routePath) => {
  const { alex } = await createCouple(server);

  expect((await alex.request(method, routePath)).status).toBe(404);
});

test("the operator's command grants premium to both partners", async () => {
  const { alex, sam } = await createCouple(server);

  await runScript("grantPremium.js", { DATABASE_URL: deployment.databaseUrl }, [
    alex.email.toUpperCase(),
    "2099-01-31",
  ]);

  expect((await sam.get("/me")).couple).toMatchObject({
    premium: true,
    premiumBuyerId: alex.id,
    premiumUntil: "2099-01-31T22:59:59.999Z",
  });
});

test("SIGTERM lets a running request finish", async () => {
  const user = await createUser(secondServer);
  const body = new PassThrough();
  body.write('{"name":');
  const pendingProfile = user.patch("/me", body);
  await createUser(secondServer);

  const exitCode = secondServer.stop();
  await expect
    .poll(() => fetch(`${secondServer.url}/health`).catch(() => "refused"), {
      timeout: 5000,
    })
    .toBe("refused");
  body.end('"Jo"}');

  expect((await pendingProfile).name).toBe("Jo");
  expect(await exitCode).toBe(0);
});

test("SIGTERM to `npm start` stops the server", async () => {
  const env = { ...process.env, ...buildServerEnv({ ...deployment, port: 0 }) };
  const npmProcess = spawnCommand("npm", ["start"], env);
  await npmProcess.waitForOutput("listening");

  await npmProcess.stop();

  expect(npmProcess.getOutput()).toContain('"msg":"stopped"');
});
