const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// Android's default is 6 MB, and a restore holds the old and the new records at once.
const DATABASE_SIZE_MB = 256;

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    );
    return modConfig;
  });
};
