import Constants from "expo-constants";
import * as Device from "expo-device";

const { extra, version } = Constants.expoConfig;

export const config = {
  serverUrl: extra.serverUrl,
  mapboxToken: extra.mapboxToken,
  sentryDsn: extra.sentryDsn,
  deviceName: Device.modelName ?? "Phone",
  appVersion: version,
};
