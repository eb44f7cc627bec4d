const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for Apple's push service by default. Mayfly's notifications are local. */
module.exports = (config) =>
    withEntitlementsPlist(config, (entitlements) => {
        delete entitlements.modResults['aps-environment'];
        return entitlements;
    });
