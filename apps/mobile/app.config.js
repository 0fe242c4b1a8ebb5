const path = require('node:path');

const { version } = require('./package.json');
const colors = require('./src/shared/theme/colors.json');

const resolveAsset = (name) => path.relative(process.cwd(), path.join(__dirname, 'assets', name));

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Qamariya',
  slug: 'qamariya',
  scheme: 'qamariya',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: resolveAsset('icon.png'),
  ios: { bundleIdentifier: 'com.qamariya.app' },
  android: {
    package: 'com.qamariya.app',
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      backgroundColor: colors.brand[900],
    },
  },
  web: { output: 'single', favicon: resolveAsset('favicon.png') },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production', default: false }, sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 200,
        backgroundColor: colors.brand[900],
      },
    ],
    ['expo-localization', { supportsRTL: true }],
    'expo-secure-store',
    'expo-camera',
    'expo-image-picker',
  ],
};
