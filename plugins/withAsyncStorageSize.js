const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android caps AsyncStorage at 6 MB unless this Gradle property raises the limit. */
const withAsyncStorageSize = (config, { sizeMb }) =>
  withGradleProperties(config, (modConfig) => {
    modConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeMb),
    );
    return modConfig;
  });

module.exports = withAsyncStorageSize;
