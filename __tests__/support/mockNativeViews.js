// Each library's own Jest mock, for views that need a native side to lay out.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-reanimated', () =>
  require('react-native-reanimated/mock'),
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// The preset resolves the browser build of `ws`, which only throws.
global.WebSocket = require('../../node_modules/ws/index.js');

// Libraries choose APIs by React Native's version, which the preset reports as 1000.0.0.
const [major, minor, patch] = require('../../package.json')
  .dependencies['react-native'].split('.')
  .map(Number);
require('react-native').NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: { major, minor, patch },
});
