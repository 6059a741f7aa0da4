import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

// The background task reads the session while the phone is locked. No backup carries it away.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

// The iOS keychain outlives an uninstall. Without this marker,
// a reinstall would keep the session and drop the app lock.
const INSTALL_MARKER_KEY = "hasWrittenSecureStorage";

async function getItem(key) {
  if (!(await AsyncStorage.getItem(INSTALL_MARKER_KEY))) return null;
  return SecureStore.getItemAsync(key, OPTIONS);
}

async function setItem(key, value) {
  await SecureStore.setItemAsync(key, value, OPTIONS);
  await AsyncStorage.setItem(INSTALL_MARKER_KEY, "true");
}

function removeItem(key) {
  return SecureStore.deleteItemAsync(key, OPTIONS);
}

export const secureStorage = { getItem, setItem, removeItem };
