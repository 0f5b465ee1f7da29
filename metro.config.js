const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so modules cached for another one are stale.
  cacheVersion: `api-url:${process.env.BELFRY_API_URL ?? ''}`,
});
