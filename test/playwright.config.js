import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./support/chromium.js";

export default defineConfig({
  testDir: "journeys",
  globalSetup: ["./support/database.js", "./support/webApp.js"],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
