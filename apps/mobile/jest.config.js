const ES_MODULE_PACKAGES = [
  '(@|lucide-)?react-native',
  '@?expo',
  '@sentry/react-native',
  '@shopify/flash-list',
  'standard-navigation',
];

function createProject(platform) {
  // The preset names no engine, so Babel would apply transforms that a phone's bundle does not get.
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  const transformer = ['babel-jest', { caller }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
      '/node_modules/.*/lib/commonjs/',
    ],
    moduleNameMapper: {
      '^~/(.*)$': '<rootDir>/src/$1',
      '\\.css$': '<rootDir>/test/empty-module.js',
      // The presets have no network stack, so requests go through axios's Node adapter.
      '^axios$': require.resolve('axios'),
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  // One worker per platform. On two cores, the default is a single worker.
  maxWorkers: 2,
  // The query cache leaves garbage-collection timers of several minutes running.
  forceExit: true,
  testTimeout: 180_000,
};
