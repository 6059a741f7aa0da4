import { afterAll, beforeAll, beforeEach } from "vitest";
import { startTestServer, TEST_START_TIME } from "./server.js";

/** One server for the calling Vitest file. Its clock returns to TEST_START_TIME before each test. */
export function setUpSuiteServer(overrides) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
  });
  beforeEach(({ onTestFailed }) => {
    server.clock.setTime(TEST_START_TIME);
    const firstLineIndex = server.logLines.length;
    onTestFailed(() =>
      console.error(server.logLines.slice(firstLineIndex).join("")),
    );
  });
  afterAll(() => server.stop());
  return server;
}
