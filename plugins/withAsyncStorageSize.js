const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Raises Android's 6 MB AsyncStorage limit, which a large catalog exceeds. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter((property) => property.key !== KEY);
    gradleConfig.modResults = [...otherProperties, { type: 'property', key: KEY, value: '200' }];
    return gradleConfig;
  });
};
