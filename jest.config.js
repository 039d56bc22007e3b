const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '.*react-native.*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  globalSetup: './__tests__/support/startServers.js',
  globalTeardown: './__tests__/support/stopServers.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    './__tests__/support/mockNativeViews.js',
  ],
  setupFilesAfterEnv: ['./__tests__/support/setupTests.js'],
  maxWorkers: 2,
  testTimeout: 120_000,
};
