import axios, { AxiosError } from "axios";

class ErrorResponse {
  constructor(status, data) {
    this.status = status;
    this.data = data;
  }
}

/** A route result that responds with `status` and the server's error body. */
export function createErrorResponse(status, body) {
  return new ErrorResponse(status, {
    error: "stubbed_error",
    message: "That didn’t work.",
    ...body,
  });
}

/** A route result from a proxy in front of the server. */
export function createProxyResponse(status) {
  return new ErrorResponse(status, "<html></html>");
}

/** A route result for a request that gets no response. */
export const NO_RESPONSE = Symbol("NO_RESPONSE");

/**
 * Answers the requests of every axios client created afterwards. `routes` maps "METHOD /path" to a
 * result, or to a function of `{body, params, headers}` that returns one. Other routes respond 404.
 */
export function stubApi(routes) {
  const requests = [];

  async function getResult(request) {
    if (!(request.route in routes)) {
      const message = `No stub for ${request.route}`;
      return createErrorResponse(404, { error: "not_found", message });
    }
    const handler = routes[request.route];
    return typeof handler === "function" ? handler(request) : handler;
  }

  axios.defaults.adapter = async (config) => {
    const request = {
      route: `${config.method.toUpperCase()} ${config.url}`,
      body: config.headers.hasContentType(/json/)
        ? JSON.parse(config.data)
        : config.data,
      params: config.params,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const result = await getResult(request);
    if (result === NO_RESPONSE) throw new AxiosError("Network Error");
    const { status, data } =
      result instanceof ErrorResponse ? result : { status: 200, data: result };
    const response = { status, data: JSON.stringify(data), config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError("Request failed", undefined, config, null, response);
  };

  return {
    routes,
    listRequests: (route) =>
      requests.filter((request) => !route || request.route === route),
  };
}
