const { withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB holds only a few hundred long entries.
const DATABASE_SIZE_MB = 512;
const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return gradleConfig;
  });
};
