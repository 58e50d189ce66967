const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require("expo/config-plugins");

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/**
 * expo-notifications prepares the app for push, but reminders are local. Mods run in reverse order, so
 * app.json must list this plugin before expo-notifications.
 */
module.exports = function withoutPush(config) {
  return withoutFirebaseRegistration(withoutPushEntitlement(config));
};

function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

function withoutFirebaseRegistration(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(modConfig.modResults);
    addMetaDataItemToMainApplication(application, "firebase_messaging_auto_init_enabled", "false");
    addMetaDataItemToMainApplication(application, "firebase_analytics_collection_enabled", "false");
    return modConfig;
  });
}
