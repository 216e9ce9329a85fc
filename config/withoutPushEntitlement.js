const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement, which local reminders do not need. List this
 * plugin before it in app.json, because Expo applies the plugins' changes in reverse order.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
