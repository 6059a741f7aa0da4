import { randomUUID } from "node:crypto";
import { beforeAll, describe, expect, test } from "vitest";
import { buildRequest, sendRequest } from "../support/routeRequests.js";
import { createCouple } from "../support/server.js";
import { setUpSuiteServer } from "../support/suiteServer.js";
import { COUPLE_ROUTES } from "./support/routeGroups.js";

// An upload is repeated by its Idempotency-Key, and unpairing is never queued.
const UNQUEUED_ROUTES = ["POST /media", "DELETE /couple"];
const WRITE_ROUTES = COUPLE_ROUTES.filter(
  (route) => !route.startsWith("GET") && !UNQUEUED_ROUTES.includes(route),
);

const server = setUpSuiteServer();

describe.each(WRITE_ROUTES)("%s", (route) => {
  let request, readyTime;

  beforeAll(async () => {
    request = await buildRequest(route, await createCouple(server), server);
    readyTime = server.clock.now();
  });

  test("is refused when it was queued for another couple", async () => {
    const headers = { "X-Couple-Id": randomUUID() };

    const { body } = await sendRequest({ ...request, headers });

    expect(body.error).toBe("couple_changed");
  });

  test("is applied once when it arrives twice at the same time", async () => {
    server.clock.setTime(readyTime);
    const write = { ...request, headers: { "X-Write-Id": randomUUID() } };

    const responses = await Promise.all([
      sendRequest(write),
      sendRequest(write),
    ]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(responses.filter(({ body }) => body.replayed)).toHaveLength(1);
  });
});
