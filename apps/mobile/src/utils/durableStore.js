import { createStore } from "zustand";

/** A key-value store that is read synchronously and writes through to `namespace`. */
export function createDurableStore(namespace, onWriteError) {
  const store = createStore(() => ({}));

  async function restore() {
    store.setState(await namespace.readAll());
  }

  function getValue(key) {
    return store.getState()[key];
  }

  function setValue(key, value) {
    store.setState({ [key]: value });
    const pendingWrite = namespace.write(key, value);
    // Most callers are change handlers that do not await the write.
    pendingWrite.catch(onWriteError);
    return pendingWrite;
  }

  function removeValue(key) {
    const { [key]: removedValue, ...otherValues } = store.getState();
    store.setState(otherValues, true);
    return namespace.remove(key);
  }

  function listKeys() {
    return Object.keys(store.getState());
  }

  function clear() {
    return Promise.all(listKeys().map(removeValue));
  }

  return { store, restore, getValue, setValue, removeValue, listKeys, clear };
}
