const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration for an entry point in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // The browser's QR decoder is WebAssembly, served by the app instead of a CDN.
  config.resolver.assetExts.push('wasm');
  // On two cores, the default is a single worker.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
