const { withInfoPlist } = require('expo/config-plugins');

/** expo-task-manager always adds the iOS mode `fetch`. The app's only task runs on a push. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const plist = plistConfig.modResults;
    plist.UIBackgroundModes = plist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
};
