// Packages that publish ES modules, Flow or JSX. Each entry is a name prefix.
const UNTRANSPILED_PACKAGES = [
  "@expo",
  "@gorhom",
  "@react-native",
  "@react-navigation",
  "@sentry",
  "expo",
  "lucide-react-native",
  "react-native",
  "sonner-native",
  "standard-navigation",
];

function createProject(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    preset,
    displayName: platform,
    testMatch: ["<rootDir>/test/**/*.test.{js,jsx}"],
    // A file named *.ios.test.js or *.android.test.js runs under that preset only.
    testPathIgnorePatterns: [`\\.(?!${platform})(ios|android)\\.test\\.`],
    setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first render of a file transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
};
