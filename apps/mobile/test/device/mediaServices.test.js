// Only the native modules are fakes, so the libraries' own exports and argument handling run.
import {
  createManipulatorContext,
  imageManipulator,
  imagePicker,
  mediaLibrary,
} from "../support/nativeMediaModules";
import { Paths } from "expo-file-system";
import { createVideoPlayer } from "expo-video";
import { Platform } from "react-native";
import { PERMISSION_TEXTS } from "#utils/media/permissionTexts";
import { gallery } from "../../device/gallery";
import { images } from "../../device/images";
import { permissions } from "../../device/permissions";
import { picker } from "../../device/picker";

describe("the picker", () => {
  const options = { limit: 51, allowsVideos: true };

  beforeEach(() => {
    const video = {
      uri: "file:///clip.mov",
      type: "video",
      duration: 181_000,
      fileSize: 9,
    };
    imagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [video],
    });
  });

  test("passes the limit to the system", async () => {
    await picker.pickFromLibrary(options);

    expect(imagePicker.launchImageLibraryAsync.mock.lastCall[0]).toMatchObject({
      selectionLimit: 51,
      allowsMultipleSelection: true,
      mediaTypes: ["images", "videos"],
    });
  });

  test("converts a video's milliseconds to seconds", async () => {
    expect(await picker.pickFromLibrary(options)).toEqual([
      {
        uri: "file:///clip.mov",
        kind: "video",
        durationSeconds: 181,
        byteCount: 9,
      },
    ]);
  });

  test("returns nothing when the camera is cancelled", async () => {
    imagePicker.launchCameraAsync.mockResolvedValue({
      canceled: true,
      assets: null,
    });

    expect(await picker.takePhoto()).toEqual([]);
  });
});

test.each([
  [4032, 3024, { width: 2048, height: 1536 }],
  [3024, 4032, { width: 1536, height: 2048 }],
  [800, 600, { width: 800, height: 600 }],
])(
  "a %i×%i photo becomes a JPEG of %j",
  async (width, height, expectedSize) => {
    imageManipulator.manipulate.mockReturnValue(
      createManipulatorContext({ width, height }),
    );

    expect(await images.compressPhoto("file:///photo.heic")).toEqual({
      uri: "file:///image.jpeg",
      ...expectedSize,
    });
  },
);

test("a poster is the video's first frame at thumbnail size", async () => {
  const frame = { width: 1920, height: 1080 };
  imageManipulator.manipulate.mockImplementation(createManipulatorContext);
  createVideoPlayer.mockReturnValue({
    addListener: (_eventName, listener) => listener(),
    replaceAsync: jest.fn(),
    generateThumbnailsAsync: async () => [frame],
    release: jest.fn(),
  });

  expect(await images.capturePoster("file:///clip.mov")).toMatchObject({
    width: 720,
    height: 405,
  });
});

describe("the gallery", () => {
  test("is listed on iOS only", () => {
    expect(gallery.canListDay).toBe({ ios: true, android: false }[Platform.OS]);
  });

  test("is queried from one local midnight to the next", async () => {
    await gallery.listDayItems("2027-01-15");

    const { gte, lt } = mediaLibrary.Query.prototype;
    expect(gte).toHaveBeenCalledWith(
      "creationTime",
      new Date(2027, 0, 15).getTime(),
    );
    expect(lt).toHaveBeenCalledWith(
      "creationTime",
      new Date(2027, 0, 16).getTime(),
    );
  });

  test("receives a download with its extension, which then leaves the cache", async () => {
    await gallery.save("https://server.test/media/key/full.mp4?signature=a.b");

    expect(mediaLibrary.Asset.create).toHaveBeenCalledWith(
      expect.stringMatching(/^file:.*\.mp4$/),
    );
    expect(Paths.cache.list()).toEqual([]);
  });
});

test("saving asks for write access only", async () => {
  await permissions.request("gallerySave");

  expect(mediaLibrary.requestPermissionsAsync.mock.lastCall[0]).toBe(true);
});

test.each(Object.keys(PERMISSION_TEXTS))(
  "the %s permission maps to functions that exist",
  async (name) => {
    const calls = Promise.all([
      permissions.get(name),
      permissions.request(name),
    ]);

    await expect(calls).resolves.toHaveLength(2);
  },
);
