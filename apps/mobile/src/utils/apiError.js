const NEEDS_NETWORK_MESSAGE =
  "This needs network. Check your connection and try again.";
const SERVER_FAULT_MESSAGE =
  "Something went wrong on our side. Please try again.";
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** The one error shape of the data layer. `message` is written for the user. */
export class ApiError extends Error {
  constructor({ code, message, field, status, details }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.field = field;
    this.status = status;
    this.details = details;
    this.needsNetwork = code === "needs_network";
  }
}

export function createNetworkError() {
  return new ApiError({
    code: "needs_network",
    message: NEEDS_NETWORK_MESSAGE,
  });
}

/** `body` is the server's `{error, message, field}`, or anything that a proxy sent instead. */
export function createResponseError(status, body) {
  return new ApiError({
    code: body?.error ?? "server_fault",
    message: body?.message ?? SERVER_FAULT_MESSAGE,
    field: body?.field,
    status,
    details: body,
  });
}

/** True if repeating the same request would get the same error. */
export function isRefusal(error) {
  const status = error?.status;
  return (
    status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status)
  );
}

/** True if the session has ended or the user is no longer in a couple. */
export function isAccessRevoked({ status, code }) {
  return status === 401 || code === "not_in_couple";
}
