import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const TOOLING_IMPORT = "^@twomorrow/(dev|test|bench)|/(dev|test|bench)/";
const BARREL_IMPORT =
  "^(lucide-react-native|date-fns|@expo-google-fonts/nunito)$";

/** Forbids `files` to import dev tooling, barrels and `forbiddenPatterns`. */
function restrictImports(files, forbiddenPatterns = []) {
  const patterns = [
    { regex: TOOLING_IMPORT, message: "The apps never import dev tooling." },
    { regex: BARREL_IMPORT, message: "Import the subpath, not the barrel." },
    ...forbiddenPatterns.map((regex) => ({
      regex,
      message: "Imports run one way; see docs/architecture.md.",
    })),
  ];
  return {
    files: [files],
    ignores: ["**/test/**"],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

function matchLayers(...layers) {
  return `^(#|(\\.\\./)+)(${layers.join("|")})/`;
}

export default [
  { ignores: ["**/dist/", "**/.expo/", "**/.data/", "**/test-results/"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,jsx}"],
    plugins: { import: importPlugin },
    languageOptions: {
      ecmaVersion: "latest",
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    settings: {
      "import/extensions": [".js", ".jsx"],
      "import/ignore": ["node_modules"],
      "import/resolver": `${import.meta.dirname}/eslint.resolver.cjs`,
    },
    rules: {
      eqeqeq: "error",
      "import/default": "error",
      "import/export": "error",
      "import/named": "error",
      "import/no-duplicates": "error",
      "import/no-unresolved": ["error", { ignore: ["^(?![#.]|@twomorrow)"] }],
      "no-nested-ternary": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["apps/mobile/**/*.{js,jsx}", "dev/app/**/*.{js,jsx}"],
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "detect" } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      ...reactHooks.configs.recommended.rules,
      "react/prop-types": "off",
    },
  },
  {
    files: ["dev/app/**", "dev/page/**", "test/**", "bench/**"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["apps/mobile/test/**"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ["apps/*/src/**", "apps/mobile/device/**", "packages/**"],
    rules: { "no-console": "error" },
  },
  {
    files: [
      "apps/mobile/{src,device}/**/*.{js,jsx}",
      "packages/rules/src/**/*.js",
    ],
    rules: {
      "no-restricted-globals": [
        "error",
        "crypto",
        "Buffer",
        "navigator",
        "localStorage",
      ],
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { object: "Intl", property: "PluralRules" },
          { object: "Intl", property: "RelativeTimeFormat" },
          { object: "Intl", property: "Segmenter" },
          { object: "Intl", property: "ListFormat" },
        ].map((member) => ({ ...member, message: "Hermes lacks this." })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXOpeningElement[name.name=/^(Switch|ActivityIndicator|Picker)$/]:has(JSXAttribute[name.name='aria-label']):not(:has(JSXAttribute[name.name='accessibilityLabel']))",
          message:
            "On a phone this component ignores aria-label; pass accessibilityLabel.",
        },
      ],
    },
  },
  restrictImports("apps/**"),
  restrictImports("packages/**", ["^@twomorrow/"]),
  restrictImports("apps/server/src/utils/**", [matchLayers("api")]),
  restrictImports("apps/mobile/src/app/**", [matchLayers("device")]),
  restrictImports("apps/mobile/src/components/**", [
    matchLayers("device", "app"),
  ]),
  restrictImports("apps/mobile/src/hooks/**", [
    matchLayers("device", "app", "components"),
  ]),
  restrictImports("apps/mobile/src/utils/**", [
    matchLayers("device", "app", "components", "hooks"),
  ]),
];
