import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

const DISABLED_FEATURES = [
  // Every new context would preload the address bar's popups, a third of a phone's start-up CPU time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // This list replaces Playwright's, so it repeats the entries that journeys depend on.
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "ThirdPartyStoragePartitioning",
];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      "Chromium is not on PATH. Set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
}

export function getLaunchOptions() {
  return {
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      // No request leaves loopback.
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
      "--no-proxy-server",
      `--disable-features=${DISABLED_FEATURES}`,
      // A generated tone and picture stand in for the microphone and camera.
      "--use-fake-device-for-media-stream",
      "--autoplay-policy=no-user-gesture-required",
      // canvas.toBlob waits up to 6.7 s for idle time, which a headless page may never get.
      "--enable-blink-features=NoIdleEncodingForWebTests",
    ],
  };
}
