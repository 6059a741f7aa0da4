const URL_PREFIX = "/local-files/";

function sendBlob(blob, { url, headers, onProgress, signal }) {
  return new Promise((resolve, reject) => {
    // Unlike fetch, XMLHttpRequest reports upload progress.
    const request = new XMLHttpRequest();
    request.open("POST", url);
    Object.entries(headers).forEach((header) =>
      request.setRequestHeader(...header),
    );
    request.upload.onprogress = ({ loaded, total }) =>
      onProgress?.(loaded / total);
    request.onload = () =>
      resolve({ status: request.status, body: request.responseText });
    request.onloadend = () => reject(new Error("The upload got no response."));
    signal.addEventListener("abort", () => request.abort());
    request.send(blob);
  });
}

/** Keeps files in the Cache API, so that they survive a reload, and shows them through object URLs. */
export async function createFiles(phoneName) {
  const cache = await caches.open(`${phoneName}/files`);
  const storedFiles = new Map();

  function registerBlob(name, blob) {
    storedFiles.set(name, { blob, uri: URL.createObjectURL(blob) });
  }

  async function store(uri, name) {
    const blob = await (await fetch(uri)).blob();
    await cache.put(URL_PREFIX + name, new Response(blob));
    registerBlob(name, blob);
  }

  async function remove({ name, poster }) {
    if (poster) await remove(poster);
    await cache.delete(URL_PREFIX + name);
  }

  for (const request of await cache.keys()) {
    const response = await cache.match(request);
    registerBlob(request.url.split(URL_PREFIX)[1], await response.blob());
  }

  return {
    store,
    remove,
    removeTemporary: async (uri) => URL.revokeObjectURL(uri),
    listNames: async () => [...storedFiles.keys()],
    upload: async ({ name }, request) =>
      sendBlob(storedFiles.get(name).blob, request),
    getUri: ({ name }) => storedFiles.get(name)?.uri,
  };
}
