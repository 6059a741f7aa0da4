import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runExpo } from "./expoCli.js";

const PREBUILD_INPUTS = [
  "app.config.js",
  "assets",
  "package.json",
  "tailwind.config.js",
];

const EXPECTED_IOS_PERMISSIONS = [
  "Camera",
  "FaceID",
  "LocationWhenInUse",
  "Microphone",
  "PhotoLibrary",
  "PhotoLibraryAdd",
];

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "ACCESS_WIFI_STATE",
  "CAMERA",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "READ_EXTERNAL_STORAGE",
  "RECEIVE_BOOT_COMPLETED",
  "RECORD_AUDIO",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];

function readText(...pathSegments) {
  return readFileSync(path.join(...pathSegments), "utf8");
}

function checkIosProject(projectDirectory) {
  const xcodeProject = readText(
    projectDirectory,
    "ios/Twomorrow.xcodeproj/project.pbxproj",
  );
  assert.match(xcodeProject, /SOURCEMAP_FILE = "\$\(PROJECT_DIR\)/);
  assert.match(xcodeProject, /ExpoWidgetsTarget\.appex/);
  assert.match(
    readText(projectDirectory, "ios/ExpoWidgetsTarget/Couple.swift"),
    /struct Couple: Widget/,
  );

  const usages = [
    ...readText(projectDirectory, "ios/Twomorrow/Info.plist").matchAll(
      /<key>NS(?<name>\w+)UsageDescription<\/key>\s*<string>(?<wording>.*?)</g,
    ),
  ].map(({ groups }) => groups);
  assert.deepEqual(
    usages.map(({ name }) => name).sort(),
    EXPECTED_IOS_PERMISSIONS,
  );
  // A library's default wording starts with "Allow".
  const wordings = new Set(usages.map(({ wording }) => wording));
  wordings.forEach((wording) => assert.match(wording, /^Twomorrow /));
  assert.equal(
    wordings.size,
    usages.length,
    "Two permissions share a wording.",
  );
}

function listPermissions(manifests, { isRemoved }) {
  return manifests
    .flatMap((manifest) => manifest.match(/<uses-permission[^>]*>/g) ?? [])
    .filter((tag) => tag.includes('tools:node="remove"') === isRemoved)
    .map((tag) => tag.match(/android:name="[\w.]*\.(\w+)"/)[1]);
}

function readLibraryManifests(projectDirectory) {
  const { dependencies } = JSON.parse(
    readText(projectDirectory, "package.json"),
  );
  return Object.keys(dependencies)
    .map((name) =>
      path.join(
        projectDirectory,
        "node_modules",
        name,
        "android/src/main/AndroidManifest.xml",
      ),
    )
    .filter(existsSync)
    .map((manifestPath) => readText(manifestPath));
}

function checkAndroidProject(projectDirectory) {
  const appManifest = readText(
    projectDirectory,
    "android/app/src/main/AndroidManifest.xml",
  );
  assert.match(appManifest, /<receiver android:name="\.widget\.Couple"/);
  assert.match(appManifest, /android:allowBackup="false"/);

  // Gradle merges each library's permissions into the app's.
  const manifests = [appManifest, ...readLibraryManifests(projectDirectory)];
  const removedPermissions = listPermissions(manifests, { isRemoved: true });
  const permissions = listPermissions(manifests, { isRemoved: false }).filter(
    (name) => !removedPermissions.includes(name),
  );
  assert.deepEqual(
    [...new Set(permissions)].sort(),
    EXPECTED_ANDROID_PERMISSIONS,
  );
}

/** Generates both native projects in `projectDirectory`, and checks their widgets and permissions. */
export function checkProjects(projectDirectory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(
      path.join(MOBILE_DIRECTORY, name),
      path.join(projectDirectory, name),
      { recursive: true },
    );
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runExpo(projectDirectory, ["prebuild", "--no-install"]);
  checkIosProject(projectDirectory);
  checkAndroidProject(projectDirectory);
  console.log("Both projects have their widget and the expected permissions.");
}
