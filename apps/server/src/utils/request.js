import { isUuid, parseJson } from "@twomorrow/rules";
import { routePath } from "hono/route";
import readRawBody from "raw-body";
import { ValidationError } from "yup";
import { ApiError, createInputError, createNotFoundError } from "#utils/errors";

const DEFAULT_BODY_LIMIT = {
  maxBytes: 256 * 1024,
  message: "That’s too much to send at once (over 256 KB).",
};
const MAX_JSON_DEPTH = 8;
const MAX_JSON_ENTRY_COUNT = 500;

function createUnknownFieldError(key) {
  return createInputError(`The field “${key.slice(0, 40)}” isn’t known here.`);
}

function checkStructure(value, depth = 1) {
  if (typeof value !== "object" || value === null) return;
  if (depth > MAX_JSON_DEPTH) {
    throw createInputError(`The request nests over ${MAX_JSON_DEPTH} levels.`);
  }
  const entries = Object.entries(value);
  if (entries.length > MAX_JSON_ENTRY_COUNT) {
    throw createInputError(`A list has over ${MAX_JSON_ENTRY_COUNT} entries.`);
  }
  for (const [key, child] of entries) {
    // yup throws a TypeError on keys such as "constructor".
    if (key in Object.prototype) throw createUnknownFieldError(key);
    checkStructure(child, depth + 1);
  }
}

function applySchema(schema, input) {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    // yup's message for a type error quotes the value, which may be private.
    const message =
      error.type === "typeError"
        ? `${error.path} must be of type ${error.params.type}.`
        : error.message;
    throw createInputError(message, error.path || undefined);
  }
}

/** Returns `input` normalized by the yup object `schema`, without unknown keys, or throws a 400. */
export function validateInput(schema, input) {
  checkStructure(input);
  return applySchema(schema, input);
}

/** Buffers the request body, or throws a 413 with `message` as soon as it exceeds `maxBytes`. */
export async function readBodyBytes(
  c,
  { maxBytes, message } = DEFAULT_BODY_LIMIT,
) {
  try {
    return await readRawBody(c.env.incoming, {
      limit: maxBytes,
      length: c.req.header("Content-Length"),
    });
  } catch (error) {
    if (error.status === 413) throw new ApiError(413, "too_large", message);
    throw createInputError("The request was cut off. Please try again.");
  }
}

/** Middleware that sets `c.var.body`. An empty body counts as `{}`. */
export async function parseJsonBody(c, next) {
  const body = parseJson(String(await readBodyBytes(c)) || "{}");
  if (typeof body !== "object" || body === null || Array.isArray(body)) {
    throw createInputError("The request body must be a JSON object.");
  }
  checkStructure(body);
  c.set("body", body);
  await next();
}

export function readBody(c, schema) {
  const { body } = c.var;
  const unknownKey = Object.keys(body).find(
    (key) => !Object.hasOwn(schema.fields, key),
  );
  if (unknownKey !== undefined) throw createUnknownFieldError(unknownKey);
  return applySchema(schema, body);
}

export function readQuery(c, schema) {
  return validateInput(schema, { ...c.req.query() });
}

/** A malformed id names no record, so it is a 404 like any other unknown id. */
export function readIdParam(c, name = "id") {
  const id = c.req.param(name);
  if (!isUuid(id)) throw createNotFoundError();
  return id.toLowerCase();
}

/** Each trusted proxy appends its peer to X-Forwarded-For; earlier entries are client input. */
export function readClientAddress(c) {
  const forwardedFor = c.req.header("X-Forwarded-For")?.split(",") ?? [];
  const addresses = [...forwardedFor, c.env.incoming.socket.remoteAddress];
  const index = addresses.length - 1 - c.var.services.trustedProxyCount;
  return String(addresses[Math.max(0, index)]).trim();
}

/** Names the request in a log. The route pattern replaces the URL, whose query can hold a search. */
export function getRouteLabel(c) {
  return `${c.req.method} ${routePath(c)}`;
}
