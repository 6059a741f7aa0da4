// Fakes of the native halves of three Expo libraries. Import this before the libraries themselves.
import { stubNativeModules } from "./nativeModules";

export const imagePicker = {
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
};

class Query {}
for (const method of ["within", "gte", "lt", "orderBy"]) {
  Query.prototype[method] = jest.fn().mockReturnThis();
}
Query.prototype.exeForMetadata = jest.fn(async () => []);

export const mediaLibrary = {
  Query,
  Album: class {},
  Asset: class {
    static create = jest.fn();
  },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
};

/** A context whose image starts at `size` and keeps its proportions when resized. */
export function createManipulatorContext(size) {
  let scale = 1;
  return {
    release: jest.fn(),
    resize({ width, height }) {
      scale = width ? width / size.width : height / size.height;
      return this;
    },
    async renderAsync() {
      const renderedSize = {
        width: Math.round(size.width * scale),
        height: Math.round(size.height * scale),
      };
      const saveAsync = async ({ format }) => ({
        uri: `file:///image.${format}`,
        ...renderedSize,
      });
      return { ...renderedSize, saveAsync, release() {} };
    },
  };
}

export const imageManipulator = { manipulate: jest.fn() };

stubNativeModules({
  ExponentImagePicker: imagePicker,
  ExpoImageManipulator: imageManipulator,
  ExpoMediaLibraryNext: mediaLibrary,
});
