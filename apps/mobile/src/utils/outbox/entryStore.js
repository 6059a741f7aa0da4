import { createStore } from "zustand";
import { ApiError } from "#utils/apiError";

export const STORAGE_FULL_CODE = "storage_full";

/** A restart interrupts the request and the backoff of a stored entry. */
function resetInterruptedEntry(entry) {
  const status = entry.status === "sending" ? "queued" : entry.status;
  return { ...entry, status, isBackingOff: false };
}

/** The outbox's entries, oldest first. Changes stay in memory until `save` is called. */
export function createEntryStore(namespace) {
  const store = createStore(() => ({ entries: [] }));

  function getAll() {
    return store.getState().entries;
  }

  function find(id) {
    return getAll().find((entry) => entry.id === id);
  }

  async function restore() {
    const entries = Object.values(await namespace.readAll())
      .map(resetInterruptedEntry)
      .sort((a, b) => Date.parse(a.writtenAt) - Date.parse(b.writtenAt));
    store.setState({ entries });
  }

  function add(entry) {
    store.setState({ entries: [...getAll(), entry] });
  }

  function update(id, changes) {
    const entries = getAll().map((entry) =>
      entry.id === id ? { ...entry, ...changes } : entry,
    );
    store.setState({ entries });
  }

  async function save(id) {
    const entry = find(id);
    if (!entry) return;
    try {
      await namespace.write(id, entry);
    } catch {
      throw new ApiError({
        code: STORAGE_FULL_CODE,
        message:
          "Your phone couldn’t save this. Free some space and try again.",
      });
    }
  }

  function remove(id) {
    store.setState({ entries: getAll().filter((entry) => entry.id !== id) });
    return namespace.remove(id);
  }

  return { store, getAll, find, restore, add, update, save, remove };
}
