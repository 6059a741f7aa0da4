import { isUuid } from "@twomorrow/rules";
import { beforeAll, describe, expect, test } from "vitest";
import { MARKER } from "../support/markedContent.js";
import { createPopulatedCouple } from "../support/populatedCouple.js";
import {
  buildRequest,
  listRoutes,
  REQUEST_BUILDERS,
  sendRequest,
} from "../support/routeRequests.js";
import { createCouple, createUser } from "../support/server.js";
import { setUpSuiteServer } from "../support/suiteServer.js";
import {
  COUPLE_ROUTES,
  SESSION_ROUTES,
  SIGNED_ROUTES,
} from "./support/routeGroups.js";

const server = setUpSuiteServer();
let unpairedUser, emptyCouple;

beforeAll(async () => {
  // A list that is not scoped to its couple would return this content.
  await createPopulatedCouple(server);
  unpairedUser = await createUser(server);
  emptyCouple = await createCouple(server);
});

/** Builds a valid request of a new couple, for the tests of one `describe` block. */
function setUpRequest(route) {
  const context = {};
  beforeAll(async () => {
    context.couple = await createCouple(server);
    context.request = await buildRequest(route, context.couple, server);
    context.sendAs = (sender) => sendRequest({ ...context.request, sender });
  });
  return context;
}

async function expectNothingForAnotherCouple({ couple, request }) {
  // The other couple's own valid request, with this couple's record ids.
  const route = `${request.method} ${request.pattern}`;
  const otherRequest = await buildRequest(
    route,
    await createCouple(server),
    server,
  );
  const { status, body } = await sendRequest({
    ...otherRequest,
    params: request.params,
    query: request.query,
  });

  const hasRecordId = Object.values(request.params ?? {}).some(isUuid);
  if (hasRecordId) expect(status).toBe(404);
  for (const privateText of [
    couple.coupleId,
    couple.alex.id,
    couple.alex.email,
  ]) {
    expect(JSON.stringify(body)).not.toContain(privateText);
  }
}

test("another couple's id cannot be exported", async () => {
  const { coupleId } = await createCouple(server);
  const { alex } = await createCouple(server);

  expect((await alex.request("POST", "/export", { coupleId })).status).toBe(
    404,
  );
});

test("every route of the router has a request builder", () => {
  expect(Object.keys(REQUEST_BUILDERS).sort()).toEqual(listRoutes().sort());
});

test.each(listRoutes())("%s succeeds for its owner", async (route) => {
  const request = await buildRequest(route, await createCouple(server), server);

  expect(await sendRequest(request)).toMatchObject({ status: 200 });
});

describe.each([...SESSION_ROUTES, ...COUPLE_ROUTES])("%s", (route) => {
  const context = setUpRequest(route);

  test("is a 401 without a session", async () => {
    expect((await context.sendAs(server.anonymous)).status).toBe(401);
  });

  test("gives another couple nothing", () =>
    expectNothingForAnotherCouple(context));

  if (route.startsWith("GET")) {
    test("shows a new couple no content", async () => {
      const { body } = await context.sendAs(emptyCouple.alex);

      expect(JSON.stringify(body)).not.toContain(MARKER);
    });
  }

  if (COUPLE_ROUTES.includes(route)) {
    test("is a 403 for an unpaired user", async () => {
      expect((await context.sendAs(unpairedUser)).status).toBe(403);
    });

    test("is a 403 for an ex-partner", async () => {
      await context.couple.alex.delete("/couple");

      expect((await context.sendAs(context.couple.sam)).status).toBe(403);
    });
  } else {
    test("gives an unpaired user and an ex-partner nothing", async () => {
      const { alex, sam } = context.couple;
      await alex.delete("/couple");

      for (const sender of [await createUser(server), sam]) {
        const { status, body } = await context.sendAs(sender);
        expect(status).toBeOneOf(
          context.request.params ? [404] : [200, 400, 404, 409],
        );
        expect(JSON.stringify(body)).not.toContain(alex.email);
      }
      expect((await alex.get("/me")).email).toBe(alex.email);
    });
  }
});

describe.each(SIGNED_ROUTES)("%s", (route) => {
  const context = setUpRequest(route);

  test.each(["session", "expires", "signature"])(
    "is a 404 with a changed %s",
    async (name) => {
      const url = new URL(context.request.signedUrl);
      url.searchParams.set(name, `${url.searchParams.get(name)}0`);

      expect((await fetch(url)).status).toBe(404);
    },
  );

  test("is a 404 with a session but no signature", async () => {
    const { pathname } = new URL(context.request.signedUrl);

    for (const sender of [unpairedUser, emptyCouple.alex]) {
      expect((await sender.request("GET", pathname)).status).toBe(404);
    }
  });

  test("is a 404 once it has expired", async () => {
    const url = new URL(context.request.signedUrl);
    server.clock.setTime(Number(url.searchParams.get("expires")));

    expect((await fetch(url)).status).toBe(404);
  });

  test("is a 404 after unpairing", async () => {
    await context.couple.sam.delete("/couple");

    expect((await fetch(context.request.signedUrl)).status).toBe(404);
  });
});
