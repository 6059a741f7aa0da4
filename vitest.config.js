import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

// Each worker's servers hold their own pools, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 4;

// A zone far from UTC exposes code that depends on the process's own zone.
process.env.TZ = "Pacific/Auckland";
// A scratch database need not survive a crash of PostgreSQL.
process.env.PGOPTIONS = "-c synchronous_commit=off";

export default defineConfig({
  test: {
    include: [
      "{apps/server,packages/*}/test/**/*.test.js",
      "test/system/**/*.test.js",
    ],
    globalSetup: "apps/server/test/support/globalSetup.js",
    setupFiles: [
      "test/support/seedProperties.js",
      "apps/server/test/support/seedRandom.js",
    ],
    sequence: { setupFiles: "list" },
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
    // Every file starts a server and a database of its own, so they can share loaded modules.
    isolate: false,
    // Node runs the server's own modules, as in production, and faster than Vite's transform does.
    server: { deps: { external: [/\/(apps\/server|packages\/rules)\/src\//] } },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
