import AsyncStorage from "@react-native-async-storage/async-storage";
import { openSettings } from "expo-linking";
import { appLock } from "./appLock";
import { calendarServices } from "./calendarServices";
import { clock } from "./clock";
import { config } from "./config";
import { startCrashReports } from "./crashReports";
import { mediaServices } from "./mediaServices";
import { network } from "./network";
import { push } from "./push";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { tripServices } from "./tripServices";
import { widget } from "./widget";

export const services = {
  config,
  clock,
  secureStorage,
  storage: AsyncStorage,
  network,
  createSocket: (url) => new WebSocket(url),
  openSettings,
  sharing,
  push,
  widget,
  appLock,
  crashReports: startCrashReports(config.sentryDsn),
  ...mediaServices,
  ...tripServices,
  ...calendarServices,
};
