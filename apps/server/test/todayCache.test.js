import { createApiClient } from "@twomorrow/dev/server/apiClient";
import { pairUsers } from "@twomorrow/dev/server/testLogins";
import { createDeployment } from "@twomorrow/test/deployment";
import { createCouple, createUser } from "@twomorrow/test/server";
import { afterAll, beforeAll, expect, test } from "vitest";

let deployment, firstServer, secondServer;

beforeAll(async () => {
  deployment = await createDeployment();
  [firstServer, secondServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
  ]);
});

afterAll(() => deployment.destroy());

test("a write through one process invalidates Today in another", async () => {
  const { alex, sam } = await createCouple(firstServer);
  await alex.get("/today");

  const { id } = await createApiClient(secondServer.url, sam.token).post(
    "/nudges",
  );

  expect((await alex.get("/today")).nudge.id).toBe(id);
});

test("a new couple at the same revision gets its own day", async () => {
  const { alex } = await createCouple(firstServer);
  const formerDay = await alex.get("/today");
  await alex.delete("/couple");

  await pairUsers(alex, await createUser(firstServer));

  expect((await alex.get("/today")).id).not.toBe(formerDay.id);
});
