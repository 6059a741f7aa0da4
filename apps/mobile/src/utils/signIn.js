import { OAUTH_CLIENT_ID, OAUTH_REDIRECT_URI } from "@twomorrow/rules";
import { AuthRequest, exchangeCodeAsync, TokenError } from "expo-auth-session";
import {
  createApiClient,
  fetchBody,
  REQUEST_TIMEOUT_MS,
} from "#utils/apiClient";
import { ApiError, createNetworkError } from "#utils/apiError";
import { raceTimeout } from "#utils/raceTimeout";

const OAUTH_CLIENT = {
  clientId: OAUTH_CLIENT_ID,
  redirectUri: OAUTH_REDIRECT_URI,
};

export async function createPkcePair() {
  const request = new AuthRequest(OAUTH_CLIENT);
  const { codeChallenge } = await request.getAuthRequestConfigAsync();
  return { codeChallenge, codeVerifier: request.codeVerifier };
}

function convertExchangeError(error) {
  return error instanceof TokenError
    ? new ApiError({
        code: error.code,
        message: error.params.error_description,
        field: "code",
      })
    : createNetworkError();
}

/** Exchanges the mailed `code` for a session token. */
export async function exchangeCode({ config, code, codeVerifier }) {
  const extraParams = {
    code_verifier: codeVerifier,
    device_name: config.deviceName,
  };
  const exchange = exchangeCodeAsync(
    { ...OAUTH_CLIENT, code, extraParams },
    { tokenEndpoint: `${config.serverUrl}/auth/token` },
  ).catch((error) => {
    throw convertExchangeError(error);
  });
  // exchangeCodeAsync has no timeout option.
  const response = await raceTimeout(exchange, REQUEST_TIMEOUT_MS, null);
  if (!response?.accessToken) throw createNetworkError();
  return response.accessToken;
}

/** Resolves to the `/me` of `token`, which names the user whose local data to open. */
export function fetchTokenOwner(serverUrl, token) {
  return fetchBody(createApiClient({ serverUrl, token }), "/me");
}
