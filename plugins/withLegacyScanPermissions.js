const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
];

/**
 * A Bluetooth scan needs the location permissions only up to Android 11 (API 30), but the manifest of
 * react-native-ble-manager declares them for every version. These entries replace its own.
 */
module.exports = function withLegacyScanPermissions(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(
        (permission) => !LOCATION_PERMISSIONS.includes(permission.$['android:name']),
      ),
      ...LOCATION_PERMISSIONS.map((name) => ({
        $: { 'android:name': name, 'android:maxSdkVersion': '30', 'tools:node': 'replace' },
      })),
    ];
    return manifestConfig;
  });
};
