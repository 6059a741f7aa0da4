import { createStorageError } from "#utils/apiError";

function throwStorageError() {
  throw createStorageError();
}

/** Stores JSON values under `prefix`, one storage key each, so that no row grows with their count. */
export function createStorageNamespace(storage, prefix) {
  async function listStorageKeys() {
    const storageKeys = await storage.getAllKeys();
    return storageKeys.filter((storageKey) => storageKey.startsWith(prefix));
  }

  async function readEntry(storageKey) {
    const json = await storage.getItem(storageKey);
    return [storageKey.slice(prefix.length), JSON.parse(json)];
  }

  return {
    async readAll() {
      const storageKeys = await listStorageKeys();
      const entries = await Promise.all(storageKeys.map(readEntry));
      // On iOS, an interrupted removal leaves its key listed without a value.
      return Object.fromEntries(entries.filter(([, value]) => value !== null));
    },
    write: (key, value) =>
      storage
        .setItem(prefix + key, JSON.stringify(value))
        .catch(throwStorageError),
    /** Writes `[key, value]` pairs in one call, so that a kill leaves all of them or none. */
    async writeAll(pairs) {
      // multiSet throws on an empty list.
      if (pairs.length === 0) return;
      await storage
        .multiSet(
          pairs.map(([key, value]) => [prefix + key, JSON.stringify(value)]),
        )
        .catch(throwStorageError);
    },
    remove: (key) => storage.removeItem(prefix + key),
  };
}
