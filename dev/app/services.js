import { appLock } from "./appLock.js";
import { calendarFiles } from "./calendarFiles.js";
import { captureView } from "./captureView.js";
import { createClock } from "./clock.js";
import { createFiles } from "./files.js";
import { gallery } from "./gallery.js";
import { haptics } from "./haptics.js";
import { images } from "./images.js";
import { location } from "./location.js";
import { MapFrame } from "./MapFrame.jsx";
import { network } from "./network.js";
import { permissions } from "./permissions.js";
import { picker } from "./picker.js";
import { createPush } from "./push.js";
import { sharing } from "./sharing.js";
import { createStorage } from "./storage.js";
import { createSubscription } from "./subscription.js";
import { signInOnce } from "./testLogin.js";
import { widget } from "./widget.js";

/**
 * Creates the browser's stand-ins from the page's query parameters:
 * `phone` names the storage, `server` is the API's URL, and `login` is an address to sign in as.
 */
export async function createServices(searchParams) {
  const phoneName = searchParams.get("phone") ?? "default";
  const serverUrl = searchParams.get("server") ?? "http://localhost:3000";
  const email = searchParams.get("login");
  const secureStorage = createStorage(`${phoneName}/secure/`);
  const devStorage = createStorage(`${phoneName}/dev/`);
  if (email) await signInOnce({ serverUrl, email, secureStorage, devStorage });

  return {
    config: {
      serverUrl,
      mapboxToken:
        searchParams.get("mapboxToken") ?? process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
      deviceName: "Browser",
      appVersion: "dev",
    },
    clock: await createClock({ serverUrl, devStorage }),
    secureStorage,
    storage: createStorage(`${phoneName}/storage/`),
    network,
    createSocket: (url) => new WebSocket(url),
    openSettings: async () => console.info("[settings] opened"),
    haptics,
    sharing,
    push: createPush(phoneName),
    subscription: createSubscription({ serverUrl, secureStorage, devStorage }),
    widget,
    appLock,
    crashReports: { reportError: (error) => console.error(error) },
    files: await createFiles(phoneName),
    gallery,
    images,
    permissions,
    picker,
    location,
    captureView,
    MapFrame,
    calendarFiles,
  };
}
