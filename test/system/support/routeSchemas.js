import { isDeepStrictEqual } from "node:util";
import { vi } from "vitest";
import { Schema } from "yup";
import { sendRequest } from "../../support/routeRequests.js";

/** Sends `request` and returns the yup schema that the server applied to `input`, if any. */
export async function findSchema(request, input) {
  const spy = vi.spyOn(Schema.prototype, "validateSync");
  try {
    await sendRequest(request);
    const { calls, contexts } = spy.mock;
    return contexts[
      calls.findLastIndex(([value]) => isDeepStrictEqual(value, input))
    ];
  } finally {
    spy.mockRestore();
  }
}

/** Every field of `schema` at any depth, as a list of keys. Index 0 stands for an array's items. */
export function listFieldPaths(schema) {
  const children = schema.innerType
    ? [[0, schema.innerType]]
    : Object.entries(schema.fields ?? {});
  // Siblings that share one schema, such as the quiz's answers, are listed once.
  const keysBySchema = new Map(children.map(([key, child]) => [child, key]));
  return [...keysBySchema].flatMap(([child, key]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

/** Returns a copy of `container` with `value` at the key path. */
export function replaceField(container, [key, ...remainingKeys], value) {
  if (key === undefined) return value;
  const child = replaceField(container?.[key], remainingKeys, value);
  return key === 0 ? [child] : { ...container, [key]: child };
}
