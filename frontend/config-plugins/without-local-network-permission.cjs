const { withInfoPlist } = require('expo/config-plugins');

/** Expo applies the plugin of `dev/`'s expo-dev-client to every workspace. Only a development build needs its keys. */
module.exports = function withoutLocalNetworkPermission(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSLocalNetworkUsageDescription;
    delete modConfig.modResults.NSBonjourServices;
    return modConfig;
  });
};
