const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications adds the push entitlement, which local reminders do not need. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

module.exports = withoutPushEntitlement;
