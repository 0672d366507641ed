const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android caps AsyncStorage at 6 MB, which one territory's pins can fill. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      "256",
    );
    return gradle;
  });
