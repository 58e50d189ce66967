const { withAndroidManifest } = require("expo/config-plugins");

// `android.permissions` in app.json cannot limit a permission to some API levels.
const PERMISSIONS = [
  // Without an exact alarm, Android delivers a reminder up to an hour late.
  { "android:name": "android.permission.USE_EXACT_ALARM" },
  { "android:name": "android.permission.SCHEDULE_EXACT_ALARM", "android:maxSdkVersion": "32" },
  // Up to API 28, expo-image-picker does not open the camera without this permission.
  {
    "android:name": "android.permission.WRITE_EXTERNAL_STORAGE",
    "android:maxSdkVersion": "28",
    "tools:replace": "android:maxSdkVersion",
  },
];

// The CAMERA permission otherwise implies these, and Google Play hides the app from tablets without them.
const OPTIONAL_FEATURES = ["android.hardware.camera", "android.hardware.camera.autofocus"].map((name) => ({
  "android:name": name,
  "android:required": "false",
}));

module.exports = function withAndroidPermissions(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    manifest["uses-permission"] = mergeElements(manifest["uses-permission"], PERMISSIONS);
    manifest["uses-feature"] = mergeElements(manifest["uses-feature"], OPTIONAL_FEATURES);
    return modConfig;
  });
};

/** Adds one element per entry of `attributeSets`, replacing any element with the same android:name. */
function mergeElements(elements = [], attributeSets) {
  const names = attributeSets.map((attributes) => attributes["android:name"]);
  return [
    ...elements.filter((element) => !names.includes(element.$["android:name"])),
    ...attributeSets.map((attributes) => ({ $: attributes })),
  ];
}
