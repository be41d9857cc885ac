const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { upsertElements } = require('./manifest-elements');

// expo-camera scans with ML Kit on Android, which uploads usage reports through these components.
const TRANSPORT_SERVICES = [
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
  'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
];
const TRANSPORT_RECEIVERS = [
  'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
];

/** Makes Play services download Google's scanner UI, which only `CameraView.launchScanner` needs. */
const MODULE_DOWNLOAD_METADATA = ['com.google.mlkit.vision.DEPENDENCIES'];

const REMOVAL_MARKER = { 'tools:node': 'remove' };

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withoutMlKitTraffic(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = upsertElements(application.service, TRANSPORT_SERVICES, REMOVAL_MARKER);
    application.receiver = upsertElements(
      application.receiver,
      TRANSPORT_RECEIVERS,
      REMOVAL_MARKER,
    );
    application['meta-data'] = upsertElements(
      application['meta-data'],
      MODULE_DOWNLOAD_METADATA,
      REMOVAL_MARKER,
    );
    return manifestConfig;
  });
};
