const ESM_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "expo",
  "@expo",
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
  "color",
];
const transformIgnorePatterns = [`/node_modules/(?!(${ESM_PACKAGES.join("|")}))`];

/** `*.test.tsx` and `*.native.test.ts` load React Native, and run once for each phone system. */
function createPhoneProject(displayName, preset) {
  const { watchPlugins: _watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName,
    roots: ["<rootDir>/src", "<rootDir>/test"],
    testMatch: ["**/*.test.tsx", "**/*.native.test.ts"],
    transformIgnorePatterns,
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The published build of gesture-handler is not compiled into worklets.
      "^react-native-gesture-handler$": "<rootDir>/node_modules/react-native-gesture-handler/src",
    },
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup/common.ts", "<rootDir>/test/setup/nativeModules.ts"],
  };
}

module.exports = {
  // With a cold cache, the first test of a file also transforms the modules that React Native loads lazily.
  testTimeout: 300_000,
  projects: [
    {
      displayName: "node",
      testEnvironment: "node",
      roots: ["<rootDir>"],
      testMatch: ["<rootDir>/{src,test,dev,plugins}/**/*.test.ts", "!**/*.native.test.ts"],
      transformIgnorePatterns,
      setupFilesAfterEnv: ["<rootDir>/test/setup/common.ts"],
    },
    createPhoneProject("ios", require("jest-expo/ios/jest-preset")),
    createPhoneProject("android", require("jest-expo/android/jest-preset")),
  ],
};
