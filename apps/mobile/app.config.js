const path = require('node:path');

const { version } = require('./package.json');
const colors = require('./src/shared/theme/colors.json');
const withTextMeasurement = require('./with-text-measurement');

const NATIVE_TEXTS = {
  en: {
    ios: {
      CFBundleDisplayName: 'Qamariya',
      NSCameraUsageDescription:
        'Qamariya uses the camera to scan QR codes, to capture your ID and face for verification, and to photograph deliveries.',
      NSMicrophoneUsageDescription:
        'Qamariya records your voice in the short video that verifies your identity.',
      NSPhotoLibraryUsageDescription:
        'Qamariya uses the photos that you choose for your ID, products and ads.',
    },
    android: { app_name: 'Qamariya' },
  },
  ar: {
    ios: {
      CFBundleDisplayName: 'قمرية',
      NSCameraUsageDescription:
        'تستخدم قمرية الكاميرا لمسح رموز QR، وتصوير هويتك ووجهك عند التوثيق، وتصوير الطلبات عند تسليمها.',
      NSMicrophoneUsageDescription: 'تسجّل قمرية صوتك في الفيديو القصير الذي يوثّق هويتك.',
      NSPhotoLibraryUsageDescription: 'تستخدم قمرية الصور التي تختارها لهويتك ومنتجاتك وإعلاناتك.',
    },
    android: { app_name: 'قمرية' },
  },
};

const cameraPermissions = {
  cameraPermission: NATIVE_TEXTS.en.ios.NSCameraUsageDescription,
  microphonePermission: NATIVE_TEXTS.en.ios.NSMicrophoneUsageDescription,
};

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  const resolveAsset = (name) => path.relative(projectRoot, path.join(__dirname, 'assets', name));
  const backgroundColor = colors.brand[900];

  return {
    name: 'Qamariya',
    slug: 'qamariya',
    scheme: 'qamariya',
    version,
    platforms: ['android', 'ios', 'web'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: resolveAsset('icon.png'),
    locales: NATIVE_TEXTS,
    ios: {
      bundleIdentifier: 'com.qamariya.app',
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: 'com.qamariya.app',
      adaptiveIcon: { foregroundImage: resolveAsset('adaptive-icon.png'), backgroundColor },
      // Cached balances and unresolved payments must not be copied to a cloud backup.
      allowBackup: false,
      // Expo's template and libraries add these.
      blockedPermissions: [
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'ACCESS_WIFI_STATE',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'SYSTEM_ALERT_WINDOW',
        'VIBRATE',
      ].map((name) => `android.permission.${name}`),
    },
    web: { output: 'single', favicon: resolveAsset('favicon.png') },
    experiments: { baseUrl: '/app' },
    plugins: [
      withTextMeasurement,
      ['expo-router', { asyncRoutes: { web: 'production', default: false }, sitemap: false }],
      [
        'expo-splash-screen',
        { image: resolveAsset('splash-icon.png'), imageWidth: 200, backgroundColor },
      ],
      // Its `supportsRTL` option stays unset: on iOS it resets the direction at every launch.
      ['expo-localization', { supportedLocales: ['ar', 'en'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-camera', cameraPermissions],
      [
        'expo-image-picker',
        {
          ...cameraPermissions,
          photosPermission: NATIVE_TEXTS.en.ios.NSPhotoLibraryUsageDescription,
        },
      ],
    ],
  };
};
