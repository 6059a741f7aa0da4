import { useDataLayer } from "#hooks/useDataLayer";
import { useDurableValue } from "#hooks/useDurableValue";

/** A setting of this user on this phone only. Returns `[value, setValue]`. */
export function useDeviceSetting(key, defaultValue) {
  return useDurableValue(useDataLayer().deviceSettings, key, defaultValue);
}
