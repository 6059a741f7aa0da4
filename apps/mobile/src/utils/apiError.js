const NEEDS_NETWORK_MESSAGE =
  "This needs network. Check your connection and try again.";
const SERVER_FAULT_MESSAGE =
  "Something went wrong on our side. Please try again.";
const BAD_GATEWAY_STATUS = 502;
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

export const STORAGE_FULL_CODE = "storage_full";

/** The one error shape of the data layer. `message` is written for the user. */
export class ApiError extends Error {
  constructor({ code, message, field, status }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.field = field;
    this.status = status;
    this.needsNetwork = code === "needs_network";
  }
}

export function createStorageError() {
  return new ApiError({
    code: STORAGE_FULL_CODE,
    message: "Your phone couldn’t save this. Free some space and try again.",
  });
}

export function createNetworkError() {
  return new ApiError({
    code: "needs_network",
    message: NEEDS_NETWORK_MESSAGE,
  });
}

/**
 * `body` is the server's `{error, message, field}`. Any other body comes from a proxy, whose
 * `status` says nothing about the request: some respond 404 while the server restarts.
 */
export function createResponseError(status, body) {
  if (!body?.error) {
    return new ApiError({
      code: "server_fault",
      message: SERVER_FAULT_MESSAGE,
      status: BAD_GATEWAY_STATUS,
    });
  }
  const { error: code, message, field } = body;
  return new ApiError({ code, message, field, status });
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
