import AsyncStorage from "@react-native-async-storage/async-storage";
import { openSettings } from "expo-linking";
import { calendarServices } from "./calendarServices";
import { clock } from "./clock";
import { config } from "./config";
import { mediaServices } from "./mediaServices";
import { network } from "./network";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { tripServices } from "./tripServices";

export const services = {
  config,
  clock,
  secureStorage,
  storage: AsyncStorage,
  network,
  createSocket: (url) => new WebSocket(url),
  openSettings,
  sharing,
  ...mediaServices,
  ...tripServices,
  ...calendarServices,
};
