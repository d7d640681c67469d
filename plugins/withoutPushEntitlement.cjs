const { withEntitlementsPlist } = require('expo/config-plugins');

// Expo adds aps-environment whenever expo-notifications is installed. The app sends no push.
module.exports = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
