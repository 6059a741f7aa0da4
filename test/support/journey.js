import { test as baseTest, expect } from "@playwright/test";
import { standInRoutes } from "@twomorrow/dev/server/standInRoutes";
import { launchPhone } from "./phone.js";
import { createCouple, startTestServer, TEST_START_TIME } from "./server.js";

export { expect };
export { getButton, pressButton } from "./buttons.js";
export { checkLoadStates } from "./checkLoadStates.js";
export { checkScreen } from "./checkScreen.js";

export const test = baseTest.extend({
  workerServer: [
    // Playwright reads a fixture's dependencies from this pattern.
    // eslint-disable-next-line no-empty-pattern
    async ({}, use) => {
      const server = await startTestServer({ extraRoutes: [standInRoutes] });
      await use(server);
      await server.stop();
    },
    { scope: "worker" },
  ],

  async server({ workerServer }, use) {
    workerServer.clock.setTime(TEST_START_TIME);
    await use(workerServer);
  },

  /** `{ alex, sam, coupleId }`: the API clients of a new couple. */
  async couple({ server }, use) {
    await use(await createCouple(server));
  },

  /** `openPhone(user?, options?)`. A console error or warning on any phone fails the journey. */
  async openPhone({ browser, server }, use) {
    const phones = [];
    await use(async (user, options) => {
      const phone = await launchPhone(browser, {
        appUrl: process.env.WEB_APP_URL,
        serverUrl: server.url,
        user,
        ...options,
      });
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(({ context }) => context.close()));
    expect(phones.flatMap((phone) => phone.consoleProblems)).toEqual([]);
  },

  async alex({ couple, openPhone }, use) {
    await use(await openPhone(couple.alex));
  },

  async sam({ couple, openPhone }, use) {
    await use(await openPhone(couple.sam));
  },
});
