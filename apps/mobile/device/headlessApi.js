import { createApiClient } from "#utils/apiClient";
import { readSession } from "#utils/storedSession";
import { config } from "./config";
import { secureStorage } from "./secureStorage";

/** An API client for tasks that run without <App>, or null when nobody is signed in. */
export async function createHeadlessApi() {
  const session = await readSession(secureStorage);
  if (!session) return null;
  return createApiClient({ serverUrl: config.serverUrl, token: session.token });
}
