const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Lets AsyncStorage's Android database grow to `maxMegabytes`. The default is 6. */
module.exports = function withStorageLimit(config, { maxMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(maxMegabytes),
    );
    return modConfig;
  });
};
