const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { checkServerUrlForRelease, serverUrl } = require('./server-url');

const defaults = getDefaultConfig(__dirname);

const config = mergeConfig(defaults, {
  // The workspace root holds node_modules and the domain package.
  watchFolders: [path.join(__dirname, '..')],
  // Babel inlines the server URL and absolute `@/` paths, and all checkouts share Metro's cache.
  cacheVersion: `${serverUrl} ${__dirname}`,
  transformer: {
    getTransformOptions(entryPoints, options, getDependenciesOf) {
      if (!options.dev) checkServerUrlForRelease();
      return defaults.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
    },
  },
});

module.exports = withNativeWind(config, {
  input: path.join(__dirname, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
