const withAndroidFile = require("./withAndroidFile");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** `android.blockedPermissions` would also cut debug builds off from Metro. */
module.exports = function withoutReleaseInternet(config) {
  return withAndroidFile(config, "release/AndroidManifest.xml", RELEASE_MANIFEST);
};
