import { QueryClient } from '@tanstack/react-query';

import { EncryptedStore } from '../../src/offline/EncryptedStore';
import {
  MAX_CACHE_LENGTH,
  QueryPersistence,
} from '../../src/offline/queryPersistence';
import { createFakeAdapters } from '../support/fakeAdapters';

const createClient = () =>
  new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

/** Stores each `[key, data]`, then returns a new client that has restored the store. */
async function storeAndRestore(entries) {
  const adapters = createFakeAdapters();
  const store = new EncryptedStore(
    adapters,
    'cache',
    adapters.cipher.generateKey(),
  );
  const firstClient = createClient();
  new QueryPersistence(firstClient, store).subscribe();
  entries.forEach(([key, data]) => firstClient.setQueryData([key], data));
  const secondClient = createClient();
  await new QueryPersistence(secondClient, store).restore();
  return secondClient;
}

test('the oldest results are dropped when the cache passes its bound', async () => {
  const text = 'x'.repeat(MAX_CACHE_LENGTH / 10);

  const client = await storeAndRestore(
    Array.from({ length: 30 }, (_, index) => [index, text]),
  );

  expect(
    client
      .getQueryCache()
      .getAll()
      .map(query => query.queryKey[0]),
  ).toEqual([21, 22, 23, 24, 25, 26, 27, 28, 29]);
});

test('a result too large for one row is not stored', async () => {
  const client = await storeAndRestore([['large', 'x'.repeat(500_000)]]);

  expect(client.getQueryData(['large'])).toBeUndefined();
});

test('a long list keeps its first six pages', async () => {
  const pages = Array.from({ length: 20 }, (_, index) => index);

  const client = await storeAndRestore([
    ['list', { pages, pageParams: pages }],
  ]);

  expect(client.getQueryData(['list']).pages).toEqual([0, 1, 2, 3, 4, 5]);
});
