const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes `aps-environment`, which expo-notifications adds and local notifications do not need. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
