const { withAndroidManifest } = require('expo/config-plugins');

const { upsertElements } = require('./manifest-elements');

/** The CAMERA permission implies both, and Google Play hides the app from devices that lack one. */
const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withOptionalCamera(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-feature'] = upsertElements(manifest['uses-feature'], CAMERA_FEATURES, {
      'android:required': 'false',
    });
    return manifestConfig;
  });
};
