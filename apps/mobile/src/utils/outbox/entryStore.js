import { createStore } from "zustand";

/**
 * @typedef {object} Write
 * @property {string} kind Selects the write in `usePendingWrites`.
 * @property {string} label Names the write to the user.
 * @property {string} [text] The user's words, offered back if the write is refused.
 * @property {"POST" | "PUT" | "PATCH" | "DELETE"} method
 * @property {string} url
 * @property {object} [body]
 * @property {string[]} resources The query-key roots to refetch; the first is the overlaid one.
 * @property {string} recordKey Writes that share it are sent in order.
 * @property {boolean} [isCreate] The record's later writes depend on this one.
 * @property {string} [waitsFor] Another record key, whose earlier writes are sent first.
 * @property {string} [linksTo] Like `waitsFor`, but this write is kept if that record is discarded.
 * @property {object} [file] Uploaded first; its media key becomes `body[fileField]`.
 * @property {string} [fileField="mediaKey"]
 * @property {object} [meta] For the overlay; never sent.
 */

/** An entry is a Write with these fields, its `id`, `userId`, `coupleId` and `writtenAt`. */
export const INITIAL_ENTRY_STATE = {
  status: "queued",
  retryCount: 0,
  progress: 0,
  mediaKey: null,
  error: null,
};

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
    if (entry) await namespace.write(id, entry);
  }

  /** Stores and adds all of `newEntries`, or rejects and keeps none. */
  async function saveAndAddAll(newEntries) {
    try {
      await namespace.writeAll(newEntries.map((entry) => [entry.id, entry]));
    } catch (error) {
      // iOS keeps the other values when one of them fails.
      await Promise.all(newEntries.map(({ id }) => namespace.remove(id)));
      throw error;
    }
    store.setState({ entries: [...getAll(), ...newEntries] });
  }

  function removeFromMemory(id) {
    store.setState({ entries: getAll().filter((entry) => entry.id !== id) });
  }

  function remove(id) {
    removeFromMemory(id);
    return namespace.remove(id);
  }

  return {
    store,
    getAll,
    find,
    restore,
    add,
    update,
    save,
    saveAndAddAll,
    removeFromMemory,
    remove,
  };
}
