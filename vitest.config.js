import { defineConfig } from "vitest/config";

// A zone far from UTC exposes code that depends on the process's own zone.
process.env.TZ = "Pacific/Auckland";

export default defineConfig({
  test: {
    include: [
      "{apps/server,packages/*}/test/**/*.test.js",
      "test/system/**/*.test.js",
    ],
    globalSetup: "test/support/database.js",
    setupFiles: "test/support/seedProperties.js",
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
