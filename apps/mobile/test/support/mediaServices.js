import { createId } from "#utils/createId";

const GRANTED = { granted: true, canAskAgain: true };

/** What the picker returns for `count` photos. `changes` apply to each. */
export function buildAssets(count, changes) {
  return Array.from({ length: count }, (_, index) => ({
    uri: `file:///cache/picked-${index}`,
    kind: "photo",
    byteCount: 1000,
    ...changes,
  }));
}

export function createMediaServices() {
  return {
    files: {
      store: jest.fn(async () => {}),
      remove: jest.fn(async () => {}),
      removeTemporary: jest.fn(async () => {}),
      listNames: jest.fn(async () => []),
      getUri: ({ name }) => `file:///documents/${name}`,
      upload: jest.fn(async () => ({
        status: 200,
        body: JSON.stringify({ mediaKey: createId() }),
      })),
    },
    gallery: {
      canListDay: true,
      listDayItems: jest.fn(async () => []),
      loadAsset: jest.fn(async (item) => ({ ...item, uri: item.galleryUri })),
      save: jest.fn(async () => {}),
    },
    images: {
      compressPhoto: jest.fn(async (uri) => ({
        uri,
        width: 2048,
        height: 1536,
      })),
      capturePoster: jest.fn(async (uri) => ({ uri, width: 720, height: 405 })),
    },
    permissions: {
      get: jest.fn(async () => GRANTED),
      request: jest.fn(async () => GRANTED),
    },
    picker: {
      pickFromLibrary: jest.fn(async () => buildAssets(1)),
      takePhoto: jest.fn(async () => buildAssets(1)),
      recoverAssets: jest.fn(async () => []),
    },
  };
}
