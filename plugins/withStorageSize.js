const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Android's AsyncStorage stops at 6 MB in all unless this is raised. It is a ceiling, not a reservation. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      'AsyncStorage_db_size_in_MB',
      '1024',
    );
    return gradle;
  });
