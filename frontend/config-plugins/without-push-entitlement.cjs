const { withEntitlementsPlist } = require('expo/config-plugins');

/** The app has only local notifications. List it before expo-notifications: plugins apply in reverse order. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
