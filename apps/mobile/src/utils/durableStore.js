import { createStore } from "zustand";

/** A key-value store that is read synchronously and writes through to `namespace`. */
export function createDurableStore(namespace) {
  const store = createStore(() => ({}));

  async function restore() {
    store.setState(await namespace.readAll());
  }

  function getValue(key) {
    return store.getState()[key];
  }

  function setValue(key, value) {
    store.setState({ [key]: value });
    return namespace.write(key, value);
  }

  function removeValue(key) {
    store.setState({ [key]: undefined });
    return namespace.remove(key);
  }

  function clear() {
    return Promise.all(Object.keys(store.getState()).map(removeValue));
  }

  return { store, restore, getValue, setValue, removeValue, clear };
}
