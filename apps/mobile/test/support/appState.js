import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const listeners = new Set();

AppState.addEventListener.mockImplementation((_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

export function setAppState(state) {
  return act(async () => listeners.forEach((listener) => listener(state)));
}
