import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { MINUTE_MS } from "@twomorrow/rules";

// A change discards the stored cache, so the first launch afterwards needs the network.
const CACHE_FORMAT_VERSION = "1";
// Android cannot read a storage row over 2 MB, and a UTF-16 unit takes up to 3 bytes.
const MAX_CACHE_LENGTH = 600_000;
const LAUNCH_RESOURCES = ["me", "today"];

function shouldDehydrateQuery({ state, meta }) {
  // Unlike the default, this keeps the data of a query whose last refetch failed.
  return state.data !== undefined && meta?.persist !== false;
}

function keepFirstPage(data) {
  if (!data?.pageParams) return data;
  return {
    pages: data.pages.slice(0, 1),
    pageParams: data.pageParams.slice(0, 1),
  };
}

function trimQuery({ state, ...query }) {
  return {
    ...query,
    state: {
      ...state,
      data: keepFirstPage(state.data),
      status: "success",
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      // Events are missed while the app is closed.
      isInvalidated: true,
    },
  };
}

function compareByPriority(first, second) {
  const isNeededAtLaunch = ({ queryKey }) =>
    Number(LAUNCH_RESOURCES.includes(queryKey[0]));
  return (
    isNeededAtLaunch(second) - isNeededAtLaunch(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function serializeCache({ clientState, ...metadata }) {
  const candidates = clientState.queries.map(trimQuery).sort(compareByPriority);
  const queries = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (length <= remainingLength) {
      queries.push(query);
      remainingLength -= length;
    }
  }
  return JSON.stringify({
    ...metadata,
    clientState: { queries, mutations: [] },
  });
}

export function createQueryPersistence({ queryClient, services, userId }) {
  const { storage } = services;
  const storageKey = `queries:${userId}`;
  let isCleared = false;

  // The persister throttles its writes and cannot cancel one that is scheduled.
  async function setItem(key, value) {
    if (!isCleared) await storage.setItem(key, value);
  }

  const persister = createAsyncStoragePersister({
    storage: { ...storage, setItem },
    key: storageKey,
    serialize: serializeCache,
  });
  const unthrottledPersister = {
    persistClient: (client) => setItem(storageKey, serializeCache(client)),
  };
  const options = {
    queryClient,
    persister,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery },
  };
  return {
    // An unreadable cache is removed by the library, and the app starts without it.
    restore: () =>
      persistQueryClientRestore(options).catch(
        services.crashReports.reportError,
      ),
    start: () => persistQueryClientSubscribe(options),
    save: () =>
      persistQueryClientSave({ ...options, persister: unthrottledPersister }),
    clear() {
      isCleared = true;
      return persister.removeClient();
    },
  };
}

/** The query options that keep a result, such as a search's, out of storage and short-lived. */
export const TRANSIENT_QUERY_OPTIONS = {
  meta: { persist: false },
  gcTime: MINUTE_MS,
};
