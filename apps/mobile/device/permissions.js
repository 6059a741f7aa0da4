import * as Audio from "expo-audio";
import * as ImagePicker from "expo-image-picker";
import * as Location from "expo-location";
import * as MediaLibrary from "expo-media-library";

const WRITE_ONLY = true;

const PERMISSIONS = {
  camera: {
    get: ImagePicker.getCameraPermissionsAsync,
    request: ImagePicker.requestCameraPermissionsAsync,
  },
  library: {
    get: MediaLibrary.getPermissionsAsync,
    request: MediaLibrary.requestPermissionsAsync,
  },
  gallerySave: {
    get: () => MediaLibrary.getPermissionsAsync(WRITE_ONLY),
    request: () => MediaLibrary.requestPermissionsAsync(WRITE_ONLY),
  },
  microphone: {
    get: Audio.getRecordingPermissionsAsync,
    request: Audio.requestRecordingPermissionsAsync,
  },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
};

export const permissions = {
  get: (name) => PERMISSIONS[name].get(),
  request: (name) => PERMISSIONS[name].request(),
};
