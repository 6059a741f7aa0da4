/** A factory for `jest.mock("expo-constants")` that holds the real app.config.js. */
export function createConstantsMock() {
  process.env.SERVER_URL = "https://server.test/";
  const actual = jest.requireActual("expo-constants");
  const expoConfig = require("../../app.config.js");
  return { ...actual, __esModule: true, default: { expoConfig } };
}
