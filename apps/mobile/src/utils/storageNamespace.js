import { createStorageError } from "#utils/apiError";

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
      return Object.fromEntries(await Promise.all(storageKeys.map(readEntry)));
    },
    write: (key, value) =>
      storage.setItem(prefix + key, JSON.stringify(value)).catch(() => {
        throw createStorageError();
      }),
    remove: (key) => storage.removeItem(prefix + key),
  };
}
