import { createContext } from "react";
import { createStore } from "zustand";
import { ME_QUERY_KEY } from "#utils/coupleCache";
import { createDataLayer } from "#utils/dataLayer";
import { readSession, removeSession, writeSession } from "#utils/storedSession";

export const SessionContext = createContext(null);

/** Holds the current session's data layer, which is null until the stored session has been read. */
export function createSessionStore(services) {
  const { secureStorage, crashReports } = services;
  let activeSession = null;

  return createStore((setState, getState) => {
    async function activateSession(session, me) {
      activeSession = session;
      const dataLayer = createDataLayer({
        services,
        session,
        onSessionEnd: () => session === activeSession && endSession(),
      });
      await dataLayer.start();
      if (me) dataLayer.queryClient.setQueryData(ME_QUERY_KEY, me);
      setState({ dataLayer });
    }

    async function restoreSession() {
      const session = await readSession(secureStorage).catch((error) => {
        // Android invalidates its keystore in some system updates; signing in again repairs that.
        crashReports.reportError(error);
        return null;
      });
      await activateSession(session);
    }

    async function startSession(token, me) {
      const session = { token, userId: me.id };
      await writeSession(secureStorage, session);
      await activateSession(session, me);
    }

    /** Clears the token and the caches. Drafts and queued writes stay for the user's next sign-in. */
    async function endSession() {
      if (!activeSession) return;
      activeSession = null;
      const { dataLayer } = getState();
      dataLayer.stop();
      await Promise.all([
        removeSession(secureStorage),
        dataLayer.clearCaches(),
      ]).catch(crashReports.reportError);
      await activateSession(null);
    }

    return { dataLayer: null, restoreSession, startSession, endSession };
  });
}
