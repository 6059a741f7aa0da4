import { createContext } from "react";
import { createApiClient } from "#utils/apiClient";
import {
  clearCacheOnUnpairing,
  clearImagesAndDialog,
  markUnpaired,
} from "#utils/coupleCache";
import { removeDraftsOnPurge } from "#utils/coupleDrafts";
import { createDurableStore } from "#utils/durableStore";
import { createFileCleanup } from "#utils/fileCleanup";
import { createOutbox } from "#utils/outbox/createOutbox";
import { createTransport } from "#utils/outbox/transport";
import { createQueryClient, refetchResources } from "#utils/queryClient";
import { createQueryPersistence } from "#utils/queryPersistence";
import { createRealtime } from "#utils/realtime";
import { createRefetchThrottle } from "#utils/refetchThrottle";
import { createServerClock } from "#utils/serverClock";
import { createStorageNamespace } from "#utils/storageNamespace";
import { showErrorToast } from "#utils/toasts";

export const DataLayerContext = createContext(null);

/**
 * Creates everything that belongs to one `session` (null when signed out). Nothing is shared
 * between sessions, so no late response or queued write can reach another account.
 */
export function createDataLayer({ services, session, onSessionEnd }) {
  const { token, userId } = session ?? {};
  const { serverUrl } = services.config;
  const queryClient = createQueryClient();
  const refetchThrottle = createRefetchThrottle(queryClient);
  const api = createApiClient({ serverUrl, token, onError: handleApiError });
  const transport = createTransport({ api, services, onError: handleApiError });
  const persistence = createQueryPersistence({ services, userId, queryClient });
  const drafts = createUserStore("draft");
  const deviceSettings = createUserStore("setting");
  const serverClock = createServerClock(services.clock, deviceSettings);
  const outbox = createOutbox({
    services,
    userId,
    queryClient,
    transport,
    serverClock,
    requestRefetch: refetchThrottle.requestRefetch,
    saveQueryCache: persistence.save,
    releaseFile: (file) => fileCleanup.releaseFile(file),
  });
  const fileCleanup = createFileCleanup({
    files: services.files,
    userId,
    stores: [outbox.store, drafts.store],
  });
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
    const namespace = createStorageNamespace(services.storage, prefix);
    return createDurableStore(namespace, showErrorToast);
  }

  function handleApiError({ status, code }) {
    if (status === 401) onSessionEnd();
    if (code === "not_in_couple") markUnpaired(queryClient);
  }

  function handleEvent({ type, resources, now }) {
    if (type === "ready") {
      serverClock.updateOffset(now);
      refetchResources(queryClient);
      outbox.flush();
    } else if (resources) {
      refetchThrottle.requestRefetch(resources);
    }
  }

  async function start() {
    if (!session) return;
    await Promise.all(
      [persistence, ...userStores].map((store) => store.restore()),
    );
    // The app may have been killed during an import.
    await fileCleanup
      .removeUnreferencedFiles()
      .catch(services.crashReports.reportError);
    stopFunctions = [
      clearCacheOnUnpairing(queryClient),
      removeDraftsOnPurge(queryClient, drafts),
      persistence.start(),
      outbox.start(),
      realtime.subscribe(handleEvent),
      realtime.start(),
      refetchThrottle.stop,
    ];
  }

  function stop() {
    stopFunctions.forEach((stopPart) => stopPart());
    stopFunctions = [];
  }

  async function clearUserData() {
    await Promise.all(userStores.map((store) => store.clear()));
    await fileCleanup.removeUnreferencedFiles();
  }

  return {
    userId,
    api,
    queryClient,
    outbox,
    drafts,
    deviceSettings,
    releaseFile: fileCleanup.releaseFile,
    start,
    stop,
    clearCaches: () =>
      Promise.all([persistence.clear(), clearImagesAndDialog()]),
    clearUserData,
  };
}
