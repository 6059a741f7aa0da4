import path from "node:path";
import { TEST_TIME_ZONE } from "./server.js";
import { EXPORT_DIRECTORY } from "./webApp.js";

// Chromium logs these itself for each refused or failed request, which journeys cause on purpose.
const NETWORK_FAILURE_LINE =
  /^(Failed to load resource|WebSocket connection to)/;

const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: "en-GB",
  timezoneId: TEST_TIME_ZONE,
  reducedMotion: "reduce",
};

const PERMISSIONS = [
  "clipboard-read",
  "clipboard-write",
  // A page that was loaded offline counts as public, and needs this to reach the test's server.
  "local-network-access",
];

function recordConsoleProblems(page) {
  const problems = [];
  page.on("pageerror", (error) => problems.push(error.stack ?? error.message));
  page.on("console", (message) => {
    const isProblem = ["error", "warning"].includes(message.type());
    if (isProblem && !NETWORK_FAILURE_LINE.test(message.text())) {
      problems.push(message.text());
    }
  });
  return problems;
}

function serveExportedFile(route) {
  const { pathname } = new URL(route.request().url());
  const file = pathname === "/" ? "index.html" : decodeURIComponent(pathname);
  return route.fulfill({ path: path.join(EXPORT_DIRECTORY, file) });
}

/** Opens the app in a browser context of its own, signed in as `user` if one is given. */
export async function launchPhone(browser, options) {
  const { appUrl, serverUrl, user, query, ...contextOptions } = options;
  const context = await browser.newContext({
    ...CONTEXT_OPTIONS,
    ...contextOptions,
  });
  await context.grantPermissions(PERMISSIONS);
  const page = await context.newPage();
  const consoleProblems = recordConsoleProblems(page);
  const appFilesPattern = new RegExp(`^${appUrl}/(\\?|_expo/|assets/)`);
  const searchParams = new URLSearchParams({
    server: serverUrl,
    ...(user && { login: user.email }),
    ...query,
  });
  await page.goto(`${appUrl}/?${searchParams}`);
  await page.getByRole("heading").first().waitFor();

  return {
    page,
    context,
    consoleProblems,
    api: user,
    openTab: (name) => page.getByRole("tab", { name, exact: true }).click(),
    restart: () => page.reload(),
    async goOffline() {
      // An installed app starts without a network, so its own files stay available.
      await context.route(appFilesPattern, serveExportedFile);
      await context.setOffline(true);
    },
    async goOnline() {
      await context.setOffline(false);
      await context.unroute(appFilesPattern);
    },
    /** The query cache is written at most once a second; an offline restart shows only what it holds. */
    waitUntilStored: (text) =>
      page.waitForFunction(
        (expectedText) =>
          Object.entries(localStorage).some(
            ([key, value]) =>
              key.includes("/queries:") && value.includes(expectedText),
          ),
        text,
      ),
  };
}
