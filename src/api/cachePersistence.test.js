import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createMemoryStorage } from '../testing/createTestServices';
import { createPersistOptions } from './cachePersistence';
import { createScopedStorage } from './scopedStorage';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

async function saveAndRestore(fillCache) {
  const options = createPersistOptions(createScopedStorage(createMemoryStorage(), 'ana'));
  const [savedClient, restoredClient] = [createClient(), createClient()];
  await fillCache(savedClient);
  await persistQueryClientSave({ queryClient: savedClient, ...options });
  await persistQueryClientRestore({ queryClient: restoredClient, ...options });
  return restoredClient;
}

test('restores the data of a query whose refresh failed', async () => {
  const client = await saveAndRestore(async (savedClient) => {
    savedClient.setQueryData(['feed'], ['post']);
    await savedClient.prefetchQuery({ queryKey: ['feed'], queryFn: () => Promise.reject('down') });
  });
  expect(client.getQueryState(['feed'])).toMatchObject({ status: 'success', data: ['post'] });
});

test('stores the first two pages of a paged query', async () => {
  const client = await saveAndRestore((savedClient) =>
    savedClient.setQueryData(['history'], { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] }),
  );
  expect(client.getQueryData(['history']).pages).toEqual([1, 2]);
});

test('does not store a transient query', async () => {
  const client = await saveAndRestore((savedClient) =>
    savedClient.prefetchQuery({
      queryKey: ['search'],
      queryFn: () => [],
      meta: { isTransient: true },
    }),
  );
  expect(client.getQueryData(['search'])).toBeUndefined();
});

test('drops the oldest query when the cache is too large', async () => {
  const client = await saveAndRestore((savedClient) => {
    savedClient.setQueryData(['old'], 'x'.repeat(700_000), { updatedAt: 1 });
    savedClient.setQueryData(['new'], 'x'.repeat(700_000), { updatedAt: 2 });
  });
  expect(
    client
      .getQueryCache()
      .getAll()
      .map((query) => query.queryKey),
  ).toEqual([['new']]);
});
