import { format } from 'node:util';
import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 20_000 });

const realFetch = global.fetch;
let consoleMessages;

beforeEach(() => {
  // The real server answers at any moment, so updates cannot all be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  consoleMessages = [];
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...args) => {
      const message = format(...args);
      if (!message.includes('not wrapped in act(')) {
        consoleMessages.push(message);
      }
    });
  }
});

afterEach(() => {
  global.fetch = realFetch;
  expect(consoleMessages).toEqual([]);
});
