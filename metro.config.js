const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const {
  loadBuildSettings,
  validateBuildSettings,
} = require('./scripts/phone/buildSettings');

const defaultConfig = getDefaultConfig(__dirname);
const settings = loadBuildSettings();

/** @param {string} directory Relative to the project root. */
function buildDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // Babel inlines the settings, so they are part of the cache key.
  cacheVersion: JSON.stringify(settings),
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...['.local', 'backend', 'dev', 'e2e', 'vendor'].map(
        buildDirectoryPattern,
      ),
    ].flat(),
  },
  transformer: {
    // Metro calls this for every bundle, whatever is cached, so Gradle and
    // Xcode builds both fail on an invalid setting.
    async getTransformOptions(entryFiles, options, getDependencies) {
      validateBuildSettings(settings, { isRelease: !options.dev });
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
};

module.exports = mergeConfig(defaultConfig, config);
