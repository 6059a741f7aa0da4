function isRawBody(body) {
  return (
    typeof body === "string" ||
    body instanceof Uint8Array ||
    Symbol.asyncIterator in body
  );
}

/**
 * `request` resolves `{ status, headers, body }` for any status. `get`, `post`, `put`, `patch`
 * and `delete` resolve the body, and reject unless the status is 2xx.
 * Strings, bytes and streams are sent as they are; other bodies as JSON.
 */
export function createApiClient(serverUrl, token) {
  async function request(method, path, body, headers = {}) {
    const isJson = body !== undefined && !isRawBody(body);
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { "Content-Type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
      duplex: "half",
    });
    const hasJson = response.headers.get("Content-Type")?.includes("json");
    return {
      status: response.status,
      headers: response.headers,
      body: await (hasJson ? response.json() : response.text()),
    };
  }

  function createMethod(method) {
    return async (path, body, headers) => {
      const response = await request(method, path, body, headers);
      if (response.status >= 300) {
        throw new Error(
          `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
        );
      }
      return response.body;
    };
  }

  return {
    token,
    request,
    get: createMethod("GET"),
    post: createMethod("POST"),
    put: createMethod("PUT"),
    patch: createMethod("PATCH"),
    delete: createMethod("DELETE"),
  };
}
