const path = require('node:path');

const { withSentryResolver } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Builds the Metro configuration for an entry point in `projectRoot`. */
module.exports = function createMetroConfig(projectRoot) {
  const includeWebReplay = false;
  const config = withSentryResolver(getDefaultConfig(projectRoot), includeWebReplay);
  // The browser's QR decoder is WebAssembly, served by the app instead of a CDN.
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: path.join(__dirname, 'global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
