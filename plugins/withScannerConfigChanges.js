const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * A barcode scanner that connects or goes to sleep can change Android's `navigation` configuration
 * as well as `keyboard`. Unless the activity handles both, Android restarts it in the middle of a sale.
 */
module.exports = function withScannerConfigChanges(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const changes = new Set(attributes['android:configChanges'].split('|')).add('navigation');
    attributes['android:configChanges'] = [...changes].join('|');
    return manifestConfig;
  });
};
