/** A refusal that reaches the client. `message` is shown to the user, beside `field` if given. */
export class ApiError extends Error {
  constructor(status, code, message, field) {
    super(message);
    this.status = status;
    this.code = code;
    this.field = field;
  }

  toJSON() {
    return { error: this.code, message: this.message, field: this.field };
  }
}

export function createInputError(message, field) {
  return new ApiError(400, "invalid_input", message, field);
}

export function createNotFoundError() {
  return new ApiError(404, "not_found", "That isn’t here any more.");
}

export function createConflictError(code, message, field) {
  return new ApiError(409, code, message, field);
}

export function createSessionError() {
  return new ApiError(401, "unauthorized", "Please sign in again.");
}

/** The API's only 403: the app clears its cache when it sees that status. */
export function createUnpairedError() {
  return new ApiError(403, "not_in_couple", "You’re not paired with anyone.");
}
