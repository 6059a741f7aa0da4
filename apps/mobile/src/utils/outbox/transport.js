import { parseJson } from "@twomorrow/rules";
import { createNetworkError, createResponseError } from "#utils/apiError";

/** Turns outbox entries into HTTP requests. Both functions reject with an ApiError. */
export function createTransport({ api, services, onError }) {
  async function postFile(entry, file, path, options) {
    const { status, body } = await services.files
      .upload(file, {
        url: api.getUri({ url: path }),
        headers: {
          Authorization: api.defaults.headers.Authorization,
          "X-Couple-Id": entry.coupleId,
          "Idempotency-Key": entry.id,
        },
        ...options,
      })
      .catch(() => {
        throw createNetworkError();
      });
    return { status, body: parseJson(body) };
  }

  /** Resolves to the media key. The entry's id makes a repeated upload return the same key. */
  async function uploadFile(entry, { signal, onProgress }) {
    const { file } = entry;
    const { status, body } = await postFile(entry, file, "/media", {
      signal,
      onProgress,
    });
    if (!body?.mediaKey) {
      const error = createResponseError(status, body);
      onError(error);
      throw error;
    }
    if (file.poster) {
      // A video plays without its poster, so a failure here must not repeat the video's upload.
      const path = `/media/${body.mediaKey}/poster`;
      await Promise.allSettled([
        postFile(entry, file.poster, path, { signal }),
      ]);
    }
    return body.mediaKey;
  }

  async function sendWrite(entry, { signal }) {
    const { method, url, body, file, fileField = "mediaKey" } = entry;
    const pendingResponse = api.request({
      method,
      url,
      data: file ? { ...body, [fileField]: entry.mediaKey } : body,
      headers: {
        "X-Couple-Id": entry.coupleId,
        "X-Write-Id": entry.id,
        "X-Written-At": entry.writtenAt,
      },
      signal,
    });
    try {
      return (await pendingResponse).data;
    } catch (error) {
      // A DELETE of a deleted record has the requested result.
      if (method === "DELETE" && error.status === 404) return {};
      throw error;
    }
  }

  return { uploadFile, sendWrite };
}
