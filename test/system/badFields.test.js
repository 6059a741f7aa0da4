// The fields come from the schemas that each route applies, so no optional or nested one escapes.
import { DAY_MS } from "@twomorrow/rules";
import { validateInput } from "@twomorrow/server/utils/request";
import fc from "fast-check";
import { expect, test } from "vitest";
import { downloadArchive } from "../support/archive.js";
import {
  buildRequest,
  listRoutes,
  sendRequest,
} from "../support/routeRequests.js";
import { createCouple } from "../support/server.js";
import { setUpSuiteServer } from "../support/suiteServer.js";
import {
  BOUNDARY_STRINGS,
  BOUNDARY_VALUES,
  expectNoServerError,
} from "./support/boundaryValues.js";
import {
  findSchema,
  listFieldPaths,
  replaceField,
} from "./support/routeSchemas.js";

const PROPERTY_OPTIONS = { numRuns: 10, endOnFailure: true };
// With the export, these reads compute with every stored value.
const COMPUTED_PATHS = [
  "/today",
  "/ideas",
  "/events/export",
  "/film",
  "/balances",
];

const server = setUpSuiteServer();

function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

/** Most boundary values stop at the route's schema, which needs no request to show. */
function passesValidation(schema, body) {
  try {
    validateInput(schema, body);
    return true;
  } catch (error) {
    if (error.status !== 400) throw error;
    return false;
  }
}

async function checkBodyFields(request, schema) {
  for (const path of listFieldPaths(schema)) {
    const buildBody = (value) => replaceField(request.body, path, value);
    for (const body of BOUNDARY_VALUES.map(buildBody)) {
      if (passesValidation(schema, body))
        await expectNoServerError({ ...request, body });
    }
    await fc.assert(
      fc.asyncProperty(fc.jsonValue().map(buildBody), (body) =>
        expectNoServerError({ ...request, body }),
      ),
      PROPERTY_OPTIONS,
    );
  }
}

async function checkQueryFields(request) {
  const query = Object.fromEntries(new URLSearchParams(request.query));
  const schema = await findSchema(request, query);
  for (const name of Object.keys({ ...query, ...schema?.fields })) {
    for (const value of BOUNDARY_STRINGS) {
      await expectNoServerError({
        ...request,
        query: { ...query, [name]: value },
      });
    }
  }
}

async function checkCursorFields(request) {
  const buildPageRequest = (values) => ({
    ...request,
    query: { ...request.query, cursor: encodeCursor(values) },
  });
  const { fields } = await findSchema(buildPageRequest({}), {});
  const validValues = Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [
      name,
      BOUNDARY_VALUES.find((value) => field.isValidSync(value)),
    ]),
  );

  expect((await sendRequest(buildPageRequest(validValues))).status).toBe(200);
  for (const cursor of [...BOUNDARY_STRINGS, encodeCursor(null)]) {
    await expectNoServerError({
      ...request,
      query: { ...request.query, cursor },
    });
  }
  for (const name of Object.keys(fields)) {
    for (const value of BOUNDARY_VALUES) {
      await expectNoServerError(
        buildPageRequest({ ...validValues, [name]: value }),
      );
    }
  }
}

async function expectReadableTomorrow(user) {
  server.clock.advanceBy(DAY_MS);
  for (const path of COMPUTED_PATHS) {
    expect((await user.request("GET", path)).status, path).toBe(200);
  }
  expect((await downloadArchive(user)).records.profile.id).toBe(user.id);
}

test.each(listRoutes())(
  "no field of %s causes a server error",
  async (route) => {
    const couple = await createCouple(server);
    const request = await buildRequest(route, couple, server);

    if (request.body?.constructor === Object) {
      // A valid request can use up its record, so a second one finds the schema.
      const sample = await buildRequest(
        route,
        await createCouple(server),
        server,
      );
      await checkBodyFields(request, await findSchema(sample, sample.body));
      await expectReadableTomorrow(couple.sam);
    } else if (request.method === "GET" || request.query) {
      await checkQueryFields(request);
      const { body } = await sendRequest(request);
      if (body.nextCursor !== undefined) await checkCursorFields(request);
    } else {
      expect(await findSchema(request, {}), "body schema").toBeUndefined();
    }
  },
);
