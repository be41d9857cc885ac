const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** An unlisted change recreates the activity, which drops typed input and reopens the launch URL. */
const DISPLAY_CONFIG_CHANGES = ['fontScale', 'density'];

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withDisplayConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set([
      ...attributes['android:configChanges'].split('|'),
      ...DISPLAY_CONFIG_CHANGES,
    ]);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
