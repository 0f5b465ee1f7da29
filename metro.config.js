const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Tests and the development server create and delete files here, which can crash the watcher. */
const unwatchedDirectories = ['.local', 'dist', 'server', 'test-results'];

function matchDirectory(directory) {
  const absolutePath = path.join(__dirname, directory);
  return new RegExp(`^${absolutePath.replace(/\W/g, '\\$&')}([\\\\/]|$)`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, so modules cached for another one are stale.
  cacheVersion: `api-url:${process.env.BELFRY_API_URL ?? ''}`,
  resolver: { blockList: unwatchedDirectories.map(matchDirectory) },
});
