const SESSION_KEY = "session";

/** Resolves to `{token, userId}`, or to null when nobody is signed in. */
export async function readSession(secureStorage) {
  return JSON.parse(await secureStorage.getItem(SESSION_KEY));
}

export function writeSession(secureStorage, session) {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession(secureStorage) {
  return secureStorage.removeItem(SESSION_KEY);
}
