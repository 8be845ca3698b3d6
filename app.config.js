const path = require('node:path');

// Absolute, because dev/app.config.js reuses this configuration from another directory.
const resolveFile = (relativePath) => path.join(__dirname, relativePath);

// notifee ships its Android core as a local Maven repository, which Gradle must know before it resolves the app.
const notifeeRepository = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

const CAMERA_PERMISSION =
  'Marchante usa la cámara para leer códigos y tomar fotos de tus productos.';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Marchante',
  slug: 'marchante',
  scheme: 'marchante',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  userInterfaceStyle: 'automatic',
  icon: resolveFile('assets/icon.png'),
  ios: {
    bundleIdentifier: 'mx.marchante.app',
    supportsTablet: true,
    // iOS shows its share, print and file dialogs only in a language that the app declares.
    infoPlist: { CFBundleDevelopmentRegion: 'es', CFBundleLocalizations: ['es', 'en'] },
  },
  android: {
    package: 'mx.marchante.app',
    // A restored backup would give two phones the same id, sequence and receipt letter.
    allowBackup: false,
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    // Expo's template and the libraries request these for features that the app does not use.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: resolveFile('assets/mark.png'),
      monochromeImage: resolveFile('assets/mark.png'),
      backgroundColor: '#7C3AED',
    },
  },
  plugins: [
    resolveFile('plugins/withAsyncStorageSize.js'),
    resolveFile('plugins/withHttpTimeouts.js'),
    resolveFile('plugins/withScannerConfigChanges.js'),
    resolveFile('plugins/withLegacyScanPermissions.js'),
    [
      'react-native-ble-manager',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Marchante usa Bluetooth para imprimir en tu impresora de tickets.',
      },
    ],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-web-browser',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-build-properties', { android: { extraMavenRepos: [notifeeRepository] } }],
    [
      'expo-splash-screen',
      { image: resolveFile('assets/mark.png'), imageWidth: 220, backgroundColor: '#7C3AED' },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Marchante usa la foto que elijas como imagen de un producto.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
  ],
};
