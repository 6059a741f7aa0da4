import { useContext, useRef } from "react";
import { useApi } from "#hooks/useApi";
import { useServices } from "#hooks/useServices";
import { SessionContext } from "#utils/sessionStore";
import { createPkcePair, exchangeCode, fetchTokenOwner } from "#utils/signIn";

export function useSignIn() {
  const api = useApi();
  const { config } = useServices();
  const { startSession } = useContext(SessionContext);
  const attemptRef = useRef(null);

  async function requestCode(email) {
    const { codeChallenge, codeVerifier } = await createPkcePair();
    await api.post("/auth/code", { email, codeChallenge });
    attemptRef.current = { codeVerifier, token: null };
  }

  async function verifyCode(code) {
    const attempt = attemptRef.current;
    const { codeVerifier } = attempt;
    // A code works once, so a retry after a failed /me request reuses its token.
    attempt.token ??= await exchangeCode({ config, code, codeVerifier });
    const me = await fetchTokenOwner(config.serverUrl, attempt.token);
    await startSession(attempt.token, me);
  }

  return { requestCode, verifyCode };
}
