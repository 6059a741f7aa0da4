import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildRequest,
  listRoutes,
  sendRequest,
} from "../support/routeRequests.js";
import { createCouple } from "../support/server.js";
import { setUpSuiteServer } from "../support/suiteServer.js";

const PROPERTY_OPTIONS = { numRuns: 15, endOnFailure: true };
const DEEP_ARRAY = `${"[".repeat(50_000)}${"]".repeat(50_000)}`;
const MALFORMED_BODIES = [
  "{",
  "null",
  "[]",
  '{"__proto__":{"a":1}}',
  '{"constructor":1}',
  DEEP_ARRAY,
];
const BOUNDARY_STRINGS = [
  "\0",
  "%",
  "'",
  "${path}",
  "constructor",
  "2027-02-30",
  "1900-01-01",
  "2999-12-31",
  "9".repeat(30),
  "00000000-0000-4000-8000-000000000000",
];
const BOUNDARY_VALUES = [
  ...BOUNDARY_STRINGS,
  "",
  "\ud800",
  "x".repeat(20_000),
  null,
  true,
  -1,
  0.5,
  2 ** 53,
  1e308,
  [],
  [null],
  [{}],
  {},
  { toString: 1 },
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

async function expectNoServerError(request) {
  const { params, query, body, headers } = request;
  const description = JSON.stringify({ params, query, headers, body }).slice(
    0,
    400,
  );
  expect((await sendRequest(request)).status, description).toBeLessThan(500);
}

async function checkBodies(request) {
  const fieldNames =
    request.body?.constructor === Object ? Object.keys(request.body) : [];
  const [firstField = "text"] = fieldNames;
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
    PROPERTY_OPTIONS,
  );

  for (const name of fieldNames) {
    await fc.assert(
      fc.asyncProperty(fc.jsonValue(), (value) =>
        expectNoServerError({
          ...request,
          body: { ...request.body, [name]: value },
        }),
      ),
      {
        ...PROPERTY_OPTIONS,
        examples: BOUNDARY_VALUES.map((value) => [value]),
        numRuns: BOUNDARY_VALUES.length + 10,
      },
    );
  }
}

async function checkUrlAndHeaders(request) {
  const { params = {}, query = {}, method } = request;
  const queryNames =
    method === "GET"
      ? [...Object.keys(query), "cursor", "q"]
      : Object.keys(query);
  for (const value of BOUNDARY_STRINGS) {
    for (const name of Object.keys(params)) {
      await expectNoServerError({
        ...request,
        params: { ...params, [name]: value },
      });
    }
    for (const name of queryNames) {
      await expectNoServerError({
        ...request,
        query: { ...query, [name]: value },
      });
    }
  }
  for (const name of ["X-Write-Id", "X-Written-At", "X-Couple-Id", "Range"]) {
    await expectNoServerError({ ...request, headers: { [name]: "invalid" } });
  }
}

test.each(listRoutes())(
  "%s refuses bad input without a server error",
  async (route) => {
    const request = await buildValidRequest(route);

    if (request.method !== "GET") await checkBodies(request);
    await checkUrlAndHeaders(request);
  },
);
