import { useContext } from "react";
import { useDataLayer } from "#hooks/useDataLayer";
import { SessionContext } from "#utils/sessionStore";

export function useSignOut() {
  const { api, clearUserData } = useDataLayer();
  const { endSession } = useContext(SessionContext);

  /** Also works offline: the token is erased, and its session lapses on the server. */
  async function signOut() {
    await Promise.allSettled([api.delete("/sessions/current"), endSession()]);
  }

  /** For a deleted account: also erases the drafts and queued writes that a sign-out keeps. */
  async function forgetAccount() {
    await endSession();
    await clearUserData();
  }

  return { signOut, forgetAccount };
}
