import { QueryObserver } from '@tanstack/react-query';

import { createChangeBatcher } from '../../src/api/changeBatcher';
import { openLiveSocket } from '../../src/api/liveSocket';
import {
  createQueryClient,
  invalidateResources,
} from '../../src/api/queryClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([1, 10, 40])(
  '300 events %d ms apart cause at most 5 refetches',
  intervalMs => {
    const flush = jest.fn();
    const batcher = createChangeBatcher(flush);

    for (let index = 0; index < 300; index += 1) {
      batcher.add('rsvp');
      jest.advanceTimersByTime(intervalMs);
    }
    jest.runAllTimers();

    expect(flush).toHaveBeenCalledWith(['rsvp']);
    expect(flush.mock.calls.length).toBeLessThanOrEqual(5);
  },
);

test('a change during a running fetch causes another fetch after it', async () => {
  const queryClient = createQueryClient();
  const queryFn = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, 1000, [])),
  );
  new QueryObserver(queryClient, { queryKey: ['rsvp'], queryFn }).subscribe(
    () => {},
  );

  invalidateResources(queryClient, ['rsvp']);
  await jest.advanceTimersByTimeAsync(3000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

describe('socket', () => {
  let sockets;

  beforeEach(() => {
    sockets = [];
    jest.spyOn(global, 'WebSocket').mockImplementation(() => {
      sockets.push({ send: jest.fn(), close: jest.fn() });
      return sockets.at(-1);
    });
    openLiveSocket({
      serverAddress: 'http://127.0.0.1',
      token: 'token',
      onReady() {},
      onChange() {},
      onDisconnect() {},
    });
  });

  test('an unanswered heartbeat opens a new socket', () => {
    sockets[0].onmessage({ data: '{"type": "ready"}' });

    jest.advanceTimersByTime(61_000);

    expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
    expect(sockets).toHaveLength(2);
  });

  test('repeated failures lengthen the delay before reconnecting', () => {
    for (let index = 0; index < 5; index += 1) {
      sockets.at(-1).onclose();
      jest.advanceTimersToNextTimer();
    }

    sockets.at(-1).onclose();
    jest.advanceTimersByTime(5000);

    expect(sockets).toHaveLength(6);
  });
});
