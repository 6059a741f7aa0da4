import { createStore } from "zustand";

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
      for (const entry of newEntries) await namespace.write(entry.id, entry);
    } catch (error) {
      await Promise.all(newEntries.map(({ id }) => namespace.remove(id)));
      throw error;
    }
    store.setState({ entries: [...getAll(), ...newEntries] });
  }

  function remove(id) {
    store.setState({ entries: getAll().filter((entry) => entry.id !== id) });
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
    remove,
  };
}
