import { expect } from "@playwright/test";
import { getButton } from "./buttons.js";
import { checkScreen } from "./checkScreen.js";

/**
 * Runs `checkScreen` on a screen while it loads, after it fails and offline, then lets it load.
 * `openScreen` must cause the phone's first request for the API's `path`.
 */
export async function checkLoadStates(phone, { name, path, openScreen }) {
  const { page } = phone;
  const isApiPath = (url) => url.pathname === path;
  const offlineNotice = page
    .getByText("This needs network")
    .filter({ visible: true });
  const retryButton = getButton(page, "Retry").first();
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(isApiPath, async (route) => {
    await release;
    await route.fulfill({ status: 503 });
  });

  await openScreen();
  await page.getByRole("progressbar", { name: "Loading" }).first().waitFor();
  await checkScreen(page, `${name}-loading`);

  releaseRequests();
  await retryButton.waitFor();
  await checkScreen(page, `${name}-failed`);

  await phone.goOffline();
  await retryButton.click();
  await offlineNotice.first().waitFor();
  await checkScreen(page, `${name}-offline`);

  await page.unroute(isApiPath);
  await phone.goOnline();
  await expect(offlineNotice).toHaveCount(0);
}
