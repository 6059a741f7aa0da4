import { createContext } from "react";
import { createApiClient } from "#utils/apiClient";
import {
  clearCacheOnUnpairing,
  clearImageCaches,
  markUnpaired,
} from "#utils/coupleCache";
import { createDurableStore } from "#utils/durableStore";
import { createOutbox } from "#utils/outbox/createOutbox";
import { createTransport } from "#utils/outbox/transport";
import { createQueryClient, refetchResources } from "#utils/queryClient";
import { createQueryPersistence } from "#utils/queryPersistence";
import { createRealtime } from "#utils/realtime";
import { createStorageNamespace } from "#utils/storageNamespace";

export const DataLayerContext = createContext(null);

/**
 * Creates everything that belongs to one `session` (null when signed out). Nothing is shared
 * between sessions, so no late response or queued write can reach another account.
 */
export function createDataLayer({ services, session, onSessionEnd }) {
  const { token, userId } = session ?? {};
  const { serverUrl } = services.config;
  const queryClient = createQueryClient();
  const api = createApiClient({ serverUrl, token, onError: handleApiError });
  const transport = createTransport({ api, services, onError: handleApiError });
  const outbox = createOutbox({ services, userId, queryClient, transport });
  const persistence = createQueryPersistence({ services, userId, queryClient });
  const drafts = createUserStore("draft");
  const deviceSettings = createUserStore("setting");
  const realtime = createRealtime({
    services,
    token,
    onSessionEnd,
    onUnpair: () => markUnpaired(queryClient),
  });
  const userStores = [outbox, drafts, deviceSettings];
  let stopFunctions = [];

  function createUserStore(name) {
    const prefix = `${name}:${userId}:`;
    return createDurableStore(createStorageNamespace(services.storage, prefix));
  }

  function handleApiError({ status, code }) {
    if (status === 401) onSessionEnd();
    if (code === "not_in_couple") markUnpaired(queryClient);
  }

  function handleEvent({ type, resources }) {
    if (type === "ready") {
      refetchResources(queryClient);
      outbox.flush();
    } else if (resources) {
      refetchResources(queryClient, resources);
    }
  }

  async function start() {
    if (!session) return;
    await Promise.all(
      [persistence, ...userStores].map((store) => store.restore()),
    );
    stopFunctions = [
      clearCacheOnUnpairing(queryClient),
      persistence.start(),
      outbox.start(),
      realtime.subscribe(handleEvent),
      realtime.start(),
    ];
  }

  function stop() {
    stopFunctions.forEach((stopPart) => stopPart());
    stopFunctions = [];
  }

  async function clearUserData() {
    await Promise.all(userStores.map((store) => store.clear()));
    await services.files.removeAll(userId);
  }

  return {
    userId,
    api,
    queryClient,
    outbox,
    drafts,
    deviceSettings,
    start,
    stop,
    clearCaches: () => Promise.all([persistence.clear(), clearImageCaches()]),
    clearUserData,
  };
}
