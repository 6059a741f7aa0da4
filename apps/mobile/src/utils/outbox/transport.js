import { createNetworkError, createResponseError } from "#utils/apiError";

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Turns outbox entries into HTTP requests. Both functions reject with an ApiError. */
export function createTransport({ api, services, onError }) {
  /** Resolves to the media key. The entry's id makes a repeated upload return the same key. */
  async function uploadFile(entry, { signal, onProgress }) {
    const { status, body } = await services.files
      .upload(entry.file, {
        url: api.getUri({ url: "/media" }),
        headers: {
          Authorization: api.defaults.headers.Authorization,
          "X-Couple-Id": entry.coupleId,
          "Idempotency-Key": entry.id,
        },
        signal,
        onProgress,
      })
      .catch(() => {
        throw createNetworkError();
      });
    const responseBody = parseJson(body);
    if (responseBody?.mediaKey) return responseBody.mediaKey;
    const error = createResponseError(status, responseBody);
    onError(error);
    throw error;
  }

  async function sendWrite(entry, { signal }) {
    const { method, url, body, file, fileField = "mediaKey" } = entry;
    const { data } = await api.request({
      method,
      url,
      data: file ? { ...body, [fileField]: entry.mediaKey } : body,
      headers: {
        "X-Couple-Id": entry.coupleId,
        "X-Write-Id": entry.id,
        "X-Written-At": entry.writtenAt,
      },
      // A record that is already gone is what a DELETE asks for.
      validateStatus: (status) =>
        status < 300 || (method === "DELETE" && status === 404),
      signal,
    });
    return data;
  }

  return { uploadFile, sendWrite };
}
