import { createApiClient } from "@twomorrow/mobile/utils/apiClient";
import { readSession } from "@twomorrow/mobile/utils/storedSession";

const PURCHASE_KEY = "premiumUntil";

/** A SubscriptionService that grants premium through a route that only the dev server mounts. */
export function createSubscription({ serverUrl, secureStorage, devStorage }) {
  async function getStatus() {
    return { premiumUntil: await devStorage.getItem(PURCHASE_KEY) };
  }

  async function purchase() {
    const { token } = await readSession(secureStorage);
    const api = createApiClient({ serverUrl, token });
    const { data } = await api.post("/dev/subscription");
    await devStorage.setItem(PURCHASE_KEY, data.premiumUntil);
    return getStatus();
  }

  async function restore() {
    const status = await getStatus();
    return status.premiumUntil ? purchase() : status;
  }

  return { getStatus, purchase, restore };
}
