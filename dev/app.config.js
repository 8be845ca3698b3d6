const config = require('../app.config');

// Autolinking follows this package's own dependencies, so package.json adds the app's through `searchPaths`.
module.exports = {
  ...config,
  name: 'Marchante Dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
};
