const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** An upper limit, not an allocation. The default of 6 MB holds only a few dozen price series. */
const DATABASE_SIZE_MB = 512;

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(DATABASE_SIZE_MB),
    );
    return gradleConfig;
  });
};
