const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const typescriptEslint = require("typescript-eslint");

const PHONE_FILES = ["index.ts", "App.tsx", "src/**/*.{ts,tsx}"];
const JEST_FILES = ["**/*.test.{ts,tsx}"];

/** A directory of `src/` imports only from its own row and the rows below it. */
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["hooks"],
  ["components"],
  ["store"],
  ["reminders"],
  ["persistence"],
  ["i18n", "theme"],
  ["services"],
  ["domain"],
  ["types"],
].map((names) => names.map((name) => `./src/${name}`));

const IMPORT_ZONES = [
  ...LAYERS.map((target, index) => ({
    target,
    from: ["./App.tsx", ...LAYERS.slice(0, index).flat()],
    message: "Imports point down the layers in eslint.config.js.",
  })),
  { target: "./src/components", from: "./src/store", message: "A component receives its data as props." },
  {
    target: ["./App.tsx", ...LAYERS.flat().filter((layer) => layer !== "./src/services")],
    from: "./src/services/device",
    message: "Only index.ts chooses the device services. Call useServices().",
  },
  {
    target: ["./index.ts", "./App.tsx", "./src"],
    from: ["./dev", "./test", "./e2e", "./scripts", "./bench"],
    message: "The phone app contains no development code.",
  },
];

const DEVICE_IMPORTS = [
  {
    regex: "^(expo$|expo-(?!font$|status-bar$)|@react-native-async-storage/)",
    message: "Only src/services/device imports device modules. Call useServices().",
  },
  {
    regex: "^react-native$",
    importNames: ["AppState", "Linking", "Share"],
    message: "Only src/services/device imports device modules. Call useServices().",
  },
];
const STORE_IMPORTS = {
  regex: "^(react-redux|@reduxjs/)",
  message: "This layer has no access to the store.",
};
const FRAMEWORK_IMPORTS = { regex: "^@?(react|expo)", message: "src/domain holds pure rules only." };

const HERMES_MESSAGE = "Hermes lacks this API.";
const MISSING_INTL_MEMBERS = [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
];
const RESTRICTED_PROPERTIES = [
  ...MISSING_INTL_MEMBERS.map((property) => ({ object: "Intl", property, message: HERMES_MESSAGE })),
  ...["Object", "Map"].map((object) => ({ object, property: "groupBy", message: HERMES_MESSAGE })),
  { property: "toSorted", message: HERMES_MESSAGE },
  ...["localeCompare", "toLocaleString", "toLocaleDateString", "toLocaleTimeString"].map((property) => ({
    property,
    message: "It constructs an Intl object on every call. Use a cached formatter or collator.",
  })),
];
const FORMAT_TO_PARTS = {
  property: "formatToParts",
  message: "Hermes on iOS has it on DateTimeFormat only, which timeZones.ts and dateFormats.ts wrap.",
};

const WEB_SWITCH = {
  selector: [
    "BinaryExpression:has(MemberExpression[object.name='Platform']) > Literal[value='web']",
    "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    "MemberExpression[property.name='EXPO_OS']",
  ].join(),
  message: "The phone app has no web switch. The preview hands in stand-ins from dev/.",
};
const SYSTEM_CLOCK = {
  selector: [
    "NewExpression[callee.name='Date'][arguments.length=0]",
    "MemberExpression[object.name='Date'][property.name='now']",
  ].join(),
  message: "Take the current time from the clock service or the store.",
};

function restrictImports(files, patterns) {
  return { files, ignores: JEST_FILES, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig(
  globalIgnores(["android", "ios", "dist", "coverage", "test-results", ".expo"]),
  expoConfig,
  { files: ["**/*.{ts,tsx}"], extends: [typescriptEslint.configs.recommended] },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf)$"] }],
      // These parse every imported package to repeat what TypeScript checks.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.js"], languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly" } } },
  {
    files: [...PHONE_FILES, "dev/**/*.{ts,tsx}", "scripts/**/*.ts"],
    ignores: JEST_FILES,
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },

  {
    files: PHONE_FILES,
    ignores: JEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "no-restricted-properties": ["error", ...RESTRICTED_PROPERTIES, FORMAT_TO_PARTS],
      "no-restricted-syntax": ["error", WEB_SWITCH, SYSTEM_CLOCK],
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Development code belongs in dev/." },
        ...["fetch", "XMLHttpRequest", "WebSocket", "EventSource"].map((name) => ({
          name,
          message: "The app makes no network request.",
        })),
        ...["window", "document", "navigator", "localStorage"].map((name) => ({
          name,
          message: "Browser APIs belong in dev/.",
        })),
      ],
    },
  },
  {
    files: ["src/domain/timeZones.ts", "src/i18n/dateFormats.ts"],
    rules: { "no-restricted-properties": ["error", ...RESTRICTED_PROPERTIES] },
  },
  {
    files: ["src/**/*.web.{ts,tsx}"],
    rules: { "no-restricted-syntax": ["error", { ...WEB_SWITCH, selector: "Program" }] },
  },
  restrictImports(["App.tsx", "src/**"], DEVICE_IMPORTS),
  restrictImports(["src/components/**"], [...DEVICE_IMPORTS, STORE_IMPORTS]),
  restrictImports(["src/domain/**"], [FRAMEWORK_IMPORTS, STORE_IMPORTS]),
  {
    files: ["src/services/device/**"],
    rules: { "no-restricted-imports": "off", "no-restricted-syntax": ["error", WEB_SWITCH] },
  },

  {
    files: JEST_FILES,
    plugins: { jest: jestPlugin },
    rules: {
      "jest/expect-expect": ["error", { assertFunctionNames: ["expect", "expect*", "fc.assert"] }],
      "jest/no-disabled-tests": "error",
      "jest/no-focused-tests": "error",
      "jest/no-identical-title": "error",
      "jest/valid-expect": "error",
      "jest/no-restricted-matchers": ["error", { toMatchSnapshot: null, toMatchInlineSnapshot: null }],
    },
  },
  // Playwright reads a fixture's dependencies from its object pattern, which is empty when it has none.
  { files: ["e2e/**"], rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] } },
);
