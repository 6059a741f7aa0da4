import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildRequest,
  listRoutes,
  sendRequest,
} from "../support/routeRequests.js";
import { createCouple } from "../support/server.js";
import { setUpSuiteServer } from "../support/suiteServer.js";
import {
  BOUNDARY_STRINGS,
  expectNoServerError,
} from "./support/boundaryValues.js";

const DEEP_ARRAY = `${"[".repeat(50_000)}${"]".repeat(50_000)}`;
const MALFORMED_BODIES = [
  "{",
  "null",
  "[]",
  '{"__proto__":{"a":1}}',
  '{"constructor":1}',
  DEEP_ARRAY,
];
const BOUNDARY_HEADERS = [
  { "X-Write-Id": "invalid" },
  { "X-Written-At": "invalid" },
  { "X-Couple-Id": "invalid" },
  { "X-Written-At": "1900-01-01T00:00+14:59" },
  { Range: "invalid" },
];

const server = setUpSuiteServer();

async function buildValidRequest(route) {
  return buildRequest(route, await createCouple(server), server);
}

async function expectRefusal(request) {
  const { status, body } = await sendRequest(request);
  expect(status, String(request.body).slice(0, 80)).toBeOneOf([400, 413, 415]);
  expect(body).toMatchObject({
    error: expect.any(String),
    message: expect.stringMatching(/\w \w/),
  });
}

test.each(listRoutes().filter((route) => !route.startsWith("GET")))(
  "%s refuses malformed, oversized and deeply nested bodies",
  async (route) => {
    const request = await buildValidRequest(route);
    const [firstField = "text"] =
      request.body?.constructor === Object ? Object.keys(request.body) : [];
    const invalidBodies = [
      ...MALFORMED_BODIES,
      `{"${firstField}":${DEEP_ARRAY}}`,
      `{"${firstField}":"${"x".repeat(300_000)}"}`,
    ];

    for (const body of invalidBodies) await expectRefusal({ ...request, body });
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ minLength: 3 }), (body) =>
        expectRefusal({ ...request, body }),
      ),
      { numRuns: 15, endOnFailure: true },
    );
  },
);

test.each(listRoutes())(
  "no path parameter or header of %s causes a server error",
  async (route) => {
    const request = await buildValidRequest(route);
    const { params = {} } = request;

    for (const name of Object.keys(params)) {
      for (const value of BOUNDARY_STRINGS) {
        await expectNoServerError({
          ...request,
          params: { ...params, [name]: value },
        });
      }
    }
    for (const headers of BOUNDARY_HEADERS) {
      await expectNoServerError({ ...request, headers });
    }
  },
);
