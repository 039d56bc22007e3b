// Each library's own Jest mock, for views that need a native side to lay out.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// The preset resolves the browser build of `ws`, which only throws.
global.WebSocket = require('../../node_modules/ws/index.js');
