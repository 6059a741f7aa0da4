import AsyncStorage from "@react-native-async-storage/async-storage";
import { openSettings } from "expo-linking";
import { appLock } from "./appLock";
import { calendarFiles } from "./calendarFiles";
import { captureView } from "./captureView";
import { clock } from "./clock";
import { config } from "./config";
import { startCrashReports } from "./crashReports";
import { files } from "./files";
import { gallery } from "./gallery";
import { haptics } from "./haptics";
import { images } from "./images";
import { location } from "./location";
import { MapFrame } from "./MapFrame.jsx";
import { network } from "./network";
import { permissions } from "./permissions";
import { picker } from "./picker";
import { push } from "./push";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { widget } from "./widget";

export const services = {
  config,
  clock,
  secureStorage,
  storage: AsyncStorage,
  network,
  createSocket: (url) => new WebSocket(url),
  openSettings,
  haptics,
  sharing,
  push,
  widget,
  appLock,
  crashReports: startCrashReports(config.sentryDsn),
  files,
  gallery,
  images,
  permissions,
  picker,
  location,
  captureView,
  MapFrame,
  calendarFiles,
};
