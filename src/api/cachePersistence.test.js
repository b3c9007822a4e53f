import { QueryClient, QueryObserver } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createMemoryStorage } from '../testing/createTestServices';
import { createPersistOptions } from './cachePersistence';
import { createScopedStorage } from './scopedStorage';

const createClient = () => new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });

async function saveAndRestore(fillCache) {
  const [savedClient, restoredClient] = [createClient(), createClient()];
  const storage = createScopedStorage(createMemoryStorage(), 'ana');
  const options = createPersistOptions(storage, savedClient);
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

test('keeps an old query that is in use when the cache is too large', async () => {
  const client = await saveAndRestore((savedClient) => {
    savedClient.setQueryData(['own'], 'x'.repeat(700_000), { updatedAt: 1 });
    savedClient.setQueryData(['new'], 'x'.repeat(700_000), { updatedAt: 2 });
    new QueryObserver(savedClient, { queryKey: ['own'], staleTime: Infinity }).subscribe(() => {});
  });
  expect(client.getQueryData(['own'])).toBeDefined();
});

describe('after a first save', () => {
  async function countFurtherWrites(changeCache) {
    const queryClient = createClient();
    const storage = createScopedStorage(createMemoryStorage(), 'ana');
    const write = jest.spyOn(storage, 'write');
    const options = { queryClient, ...createPersistOptions(storage, queryClient) };
    queryClient.setQueryData(['feed'], ['post']);
    await persistQueryClientSave(options);
    write.mockClear();

    await changeCache(queryClient);
    await Promise.all([persistQueryClientSave(options), jest.runOnlyPendingTimersAsync()]);
    return write.mock.calls.length;
  }

  test('a transient query causes no write', async () => {
    const writeCount = await countFurtherWrites((client) =>
      client.prefetchQuery({
        queryKey: ['live'],
        queryFn: () => 'AB',
        meta: { isTransient: true },
      }),
    );
    expect(writeCount).toBe(0);
  });

  test('an updated query causes a write', async () => {
    expect(await countFurtherWrites((client) => client.setQueryData(['feed'], []))).toBe(1);
  });

  test('a removed query causes a write', async () => {
    expect(await countFurtherWrites((client) => client.removeQueries())).toBe(1);
  });
});
