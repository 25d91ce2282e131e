const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

function withoutPush(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
}

function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = plist.modResults.UIBackgroundModes.filter(
      (mode) => mode !== 'fetch',
    );
    return plist;
  });
}

/** On iOS, expo-notifications always claims push and expo-task-manager background fetch. We use neither. */
module.exports = function withoutUnusedCapabilities(config) {
  return withoutPush(withoutBackgroundFetch(config));
};
