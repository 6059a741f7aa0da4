import { createCalendarServices } from "./calendarServices";
import { createFakeSocketServer } from "./fakeSocket";
import { NOW } from "./fixtures";
import { createMediaServices } from "./mediaServices";
import { createTripServices } from "./tripServices";

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    async multiSet(pairs) {
      // AsyncStorage has the same check.
      if (pairs.length === 0) throw new Error("pairs must not be empty.");
      pairs.forEach(([key, value]) => values.set(key, value));
    },
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

function createFakeNetwork() {
  let isOnline = true;
  let currentListener;
  return {
    subscribe(listener) {
      currentListener = listener;
      listener(isOnline);
    },
    setOnline(value) {
      isOnline = value;
      currentListener?.(value);
    },
  };
}

export function createFakeServices(overrides) {
  const socketServer = createFakeSocketServer();
  return {
    config: {
      serverUrl: "https://server.test",
      deviceName: "Test phone",
      appVersion: "1.0.0",
    },
    clock: { getNow: () => NOW, getTimeZone: () => "UTC" },
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    network: createFakeNetwork(),
    socketServer,
    createSocket: socketServer.createSocket,
    openSettings: jest.fn(async () => {}),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareTextFile: jest.fn(async () => {}),
    },
    push: {
      register: jest.fn(async () => ({ granted: true, token: "push-token" })),
      schedule: jest.fn(async () => true),
      onReceive: jest.fn(),
    },
    widget: {
      update: jest.fn(async () => {}),
      clear: jest.fn(async () => {}),
      onTap: jest.fn(),
    },
    appLock: {
      isAvailable: jest.fn(async () => true),
      authenticate: jest.fn(async () => true),
    },
    crashReports: { reportError: jest.fn() },
    ...createMediaServices(),
    ...createTripServices(),
    ...createCalendarServices(),
    ...overrides,
  };
}
