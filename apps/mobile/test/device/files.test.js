// expo-file-system's own JavaScript runs here, on the in-memory native module that it ships.
import { File, Paths } from "expo-file-system";
import { files } from "../../device/files";

const PHOTO = { name: "alex.photo.jpg", mimeType: "image/jpeg" };

async function storeFile(name, directory = Paths.cache) {
  const source = new File(directory, "source");
  source.create({ overwrite: true });
  await source.write("bytes");
  await files.store(source.uri, name);
  return source;
}

function isStored(file) {
  return new File(files.getUri(file)).exists;
}

afterEach(async () => {
  for (const name of await files.listNames()) await files.remove({ name });
});

test("a picked file moves from the cache to the documents directory", async () => {
  const source = await storeFile(PHOTO.name);

  expect(files.getUri(PHOTO)).toBe(`${Paths.document.uri}media/${PHOTO.name}`);
  expect(await new File(files.getUri(PHOTO)).text()).toBe("bytes");
  expect(source.exists).toBe(false);
});

test("a file outside the cache is copied, never moved", async () => {
  const source = await storeFile(PHOTO.name, Paths.document);

  expect(source.exists).toBe(true);
});

test("an upload sends the file's type, and reports a fraction", async () => {
  const upload = jest.spyOn(File.prototype, "upload");
  const onProgress = jest.fn();
  const url = "https://server.test/media";
  await storeFile(PHOTO.name);

  await files.upload(PHOTO, {
    url,
    headers: { Authorization: "Bearer token" },
    onProgress,
  });

  expect(upload).toHaveBeenCalledWith(url, {
    onProgress: expect.any(Function),
    headers: { Authorization: "Bearer token", "Content-Type": "image/jpeg" },
  });
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test("removing a video removes its poster, and can be repeated", async () => {
  const video = { name: "alex.video.mp4", poster: PHOTO };
  await storeFile(video.name);
  await storeFile(PHOTO.name);

  await files.remove(video);
  await files.remove(video);

  expect([video, PHOTO].map(isStored)).toEqual([false, false]);
});

test("the stored files are listed by name", async () => {
  await storeFile(PHOTO.name);
  expect(await files.listNames()).toEqual([PHOTO.name]);
});

test.each([
  ["cache", false],
  ["document", true],
])(
  "after removeTemporary, a file in the %s directory exists: %s",
  async (directoryName, exists) => {
    const file = new File(Paths[directoryName], "picked.jpg");
    file.create();
    await files.removeTemporary(file.uri);
    expect(file.exists).toBe(exists);
  },
);
