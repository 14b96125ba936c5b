const { withAndroidManifest } = require('expo/config-plugins');

const { setPermission } = require('./setPermission');

/**
 * Declares, for each API level, the exact-alarm permission that is granted at install:
 * SCHEDULE_EXACT_ALARM on 31 and 32, and USE_EXACT_ALARM from 33.
 */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    setPermission(modConfig.modResults, 'android.permission.USE_EXACT_ALARM');
    setPermission(modConfig.modResults, 'android.permission.SCHEDULE_EXACT_ALARM', {
      'android:maxSdkVersion': '32',
    });
    return modConfig;
  });
};
