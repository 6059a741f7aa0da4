const {
  withGradleProperties,
  withXcodeProject,
} = require("expo/config-plugins");
const { version } = require("./package.json");
const { colorSchemes } = require("./tailwind.config.js");

const {
  SERVER_URL,
  MAPBOX_TOKEN,
  SENTRY_DSN,
  APP_ID = "app.twomorrow",
} = process.env;

if (!/^https?:\/\//.test(SERVER_URL)) {
  throw new Error(
    "Set SERVER_URL to the server's address, such as https://api.example.com.",
  );
}

const WIDGET = {
  name: "Couple",
  description: "The two of you. Tap to send “thinking of you”.",
};
const PHOTOS_PERMISSION =
  "Twomorrow shows the photos you took on a memory’s day, so that you can add them.";
const MICROPHONE_PERMISSION =
  "Twomorrow uses the microphone when you record a voice note.";

const permissionPlugins = [
  [
    "expo-image-picker",
    {
      cameraPermission:
        "Twomorrow uses the camera when you take a photo for your partner.",
      photosPermission: PHOTOS_PERMISSION,
      microphonePermission: MICROPHONE_PERMISSION,
    },
  ],
  [
    "expo-media-library",
    {
      photosPermission: PHOTOS_PERMISSION,
      savePhotosPermission:
        "Twomorrow adds a photo or video to your library when you tap Save.",
      granularPermissions: [],
    },
  ],
  [
    "expo-audio",
    {
      microphonePermission: MICROPHONE_PERMISSION,
      enableBackgroundPlayback: false,
    },
  ],
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        "Twomorrow reads your location once when you use it as the place of a memory or a stop.",
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    "expo-local-authentication",
    { faceIDPermission: "Twomorrow uses Face ID to open the app lock." },
  ],
];

const widgetPlugins = [
  [
    "expo-widgets",
    {
      bundleIdentifier: `${APP_ID}.widgets`,
      groupIdentifier: `group.${APP_ID}`,
      widgets: [
        {
          ...WIDGET,
          displayName: "Twomorrow",
          ios: {
            supportedFamilies: ["systemSmall"],
            contentMarginsDisabled: true,
          },
        },
      ],
    },
  ],
  [
    "react-native-android-widget",
    {
      widgets: [
        {
          ...WIDGET,
          label: "Twomorrow",
          minWidth: "110dp",
          minHeight: "110dp",
          targetCellWidth: 2,
          targetCellHeight: 2,
        },
      ],
    },
  ],
];

// At Android's default of 6 MB, a long time offline could fill the store that holds the outbox.
function withLargerAsyncStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = "AsyncStorage_db_size_in_MB";
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== key),
      { type: "property", key, value: "64" },
    ];
    return gradleConfig;
  });
}

// Without SOURCEMAP_FILE, Xcode embeds 1.5 MB of debug information in the bundle. Gradle never does.
function withSeparateSourceMap(config) {
  return withXcodeProject(config, (xcodeConfig) => {
    xcodeConfig.modResults.addBuildProperty(
      "SOURCEMAP_FILE",
      '"$(PROJECT_DIR)/main.jsbundle.map"',
      "Release",
    );
    return xcodeConfig;
  });
}

module.exports = {
  name: "Twomorrow",
  slug: "twomorrow",
  scheme: "twomorrow",
  version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: colorSchemes.light.brand,
    },
    // The template and the libraries declare these; the system's photo picker needs none of them.
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
    ],
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: colorSchemes.light.page,
        dark: { backgroundColor: colorSchemes.dark.page },
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: colorSchemes.light.brand,
      },
    ],
    // The app is in English. Mirroring would move the markers of the route drawing off the map.
    ["expo-localization", { supportsRTL: false }],
    "expo-background-task",
    withLargerAsyncStorage,
    withSeparateSourceMap,
    ...permissionPlugins,
    ...widgetPlugins,
  ],
  extra: {
    serverUrl: SERVER_URL.replace(/\/+$/, ""),
    mapboxToken: MAPBOX_TOKEN,
    sentryDsn: SENTRY_DSN,
  },
};
