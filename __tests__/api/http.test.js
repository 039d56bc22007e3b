import { AxiosError } from 'axios';

import { sendRequest } from '../../src/api/http';

function failAfter(delayMs) {
  return async () => {
    jest.advanceTimersByTime(delayMs);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [100, 'unreachable'],
  [15_000, 'timeout'],
])('a network error after %d ms is reported as %s', async (delayMs, code) => {
  await expect(
    sendRequest({ url: '/health', adapter: failAfter(delayMs) }),
  ).rejects.toMatchObject({ code });
});
