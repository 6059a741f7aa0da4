import { useCallback, useState } from "react";
import { useStore } from "zustand";

/** Like useState, for `key` of a durable store. Returns `[value, setValue, removeValue]`. */
export function useDurableValue(durableStore, key, initialValue) {
  const [defaultValue] = useState(initialValue);
  const storedValue = useStore(durableStore.store, (values) => values[key]);

  const setValue = useCallback(
    (update) => {
      const currentValue = durableStore.getValue(key) ?? defaultValue;
      const value =
        typeof update === "function" ? update(currentValue) : update;
      return durableStore.setValue(key, value);
    },
    [defaultValue, durableStore, key],
  );
  const removeValue = useCallback(
    () => durableStore.removeValue(key),
    [durableStore, key],
  );

  return [storedValue ?? defaultValue, setValue, removeValue];
}
