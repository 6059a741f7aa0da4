import pino from "pino";

// Messages of pg, yup and JSON errors quote their input, so only the stack frames are kept.
function serializeError(error) {
  const stack = String(error.stack ?? "");
  const messageEnd = stack.indexOf(error.message) + error.message?.length;
  const frames = stack.slice(messageEnd).match(/(?<=^ {4}at ).+$/gm) ?? [];
  return { type: error.name, code: error.code, frames };
}

/** Log an error as `{ err }`. `destination` defaults to standard output. */
export function createLogger(destination) {
  return pino({ serializers: { err: serializeError } }, destination);
}
