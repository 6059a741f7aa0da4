import { expect, test } from "vitest";
import { createLogger } from "#utils/logger";

function logError(error) {
  const lines = [];
  createLogger({ write: (line) => lines.push(line) }).error(
    { err: error },
    "request failed",
  );
  return lines.join("");
}

test("an error's message and details stay out of the log", () => {
  const error = new Error("invalid input: PRIVATE\n    at PRIVATE");
  error.detail = "PRIVATE";

  expect(logError(error)).not.toContain("PRIVATE");
});

test("an error's type, code and frames are logged", () => {
  const error = Object.assign(new TypeError("private"), { code: "22P02" });

  const { err } = JSON.parse(logError(error));

  expect(err).toMatchObject({ type: "TypeError", code: "22P02" });
  expect(err.frames[0]).toContain("logger.test.js");
});
