const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
];

function declareService(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
    config.modResults,
  );
  const otherServices = (application.service ?? []).filter(
    service => service.$['android:name'] !== SERVICE_NAME,
  );
  application.service = [
    ...otherServices,
    {
      $: {
        'android:name': SERVICE_NAME,
        'android:exported': 'false',
        'android:foregroundServiceType': 'microphone',
        'android:stopWithTask': 'true',
      },
    },
  ];
  return config;
}

/**
 * Gives the service of react-native-background-actions the type `microphone`,
 * which Android requires for a call that goes on in the background.
 */
module.exports = function withCallForegroundService(config) {
  return withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, PERMISSIONS),
    declareService,
  );
};
