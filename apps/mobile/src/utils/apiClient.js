import axios from "axios";
import { createNetworkError, createResponseError } from "#utils/apiError";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Creates an axios instance that rejects with an ApiError, after passing it to `onError`. */
export function createApiClient({ serverUrl, token, onError }) {
  const api = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  api.interceptors.response.use(undefined, ({ response }) => {
    const error = response
      ? createResponseError(response.status, response.data)
      : createNetworkError();
    onError?.(error);
    throw error;
  });
  return api;
}

/** Resolves to the response body of `GET url`. */
export async function fetchBody(api, url, config) {
  const { data } = await api.get(url, config);
  return data;
}
